import { Keyboard } from 'react-native';
import { renderComponent } from '@/tests/support/render-component';
import { Dialog } from './Dialog';

it.each([
  [true, 1],
  [false, 0],
])('with isVisible %s dismisses the keyboard %i times', (isVisible, expectedCount) => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  renderComponent(<Dialog isVisible={isVisible} title="Discard changes?" onDismiss={jest.fn()} />);

  expect(dismissKeyboard).toHaveBeenCalledTimes(expectedCount);
});
