import { normalizeHolderName } from './ticket-holder';

it('replaces the control characters of a pasted name with a space', () => {
  expect(normalizeHolderName('Anna\u0000\tBerg\u001b')).toBe('Anna Berg');
});
