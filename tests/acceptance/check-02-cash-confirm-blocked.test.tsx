import { screen } from '@testing-library/react-native';
import { startAppTestBackend } from '@/tests/support/render-app';
import { pressButton, renderCartOfTwo } from '@/tests/support/sale-screen';
import type { TestBackend } from '@/tests/support/test-backend';

let backend: TestBackend;

beforeAll(async () => {
  backend = await startAppTestBackend();
});

afterAll(() => backend.stop());

it('check 2: disables Confirm and shows −€5.00 when €20 is tendered for €25', async () => {
  await renderCartOfTwo(backend);

  await pressButton('Cash');
  await pressButton('Add €20');

  expect(screen.getByLabelText('Change −€5.00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});
