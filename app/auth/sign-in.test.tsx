import { fireEvent, screen } from '@testing-library/react-native';
import { lockRegister } from '@/core/session/cashier-sign-in';
import { loginEndpoint } from '@/domain/api/accounts';
import { ApiError } from '@/domain/api/errors';
import { createHttpApi } from '@/services/api/http-api';
import { renderNewApp, renderSignedInApp, startAppTestBackend } from '@/tests/support/render-app';
import type { TestBackend } from '@/tests/support/test-backend';

let backend: TestBackend;

beforeAll(async () => {
  backend = await startAppTestBackend();
});
afterAll(() => backend.stop());

async function submitPin(pin: string) {
  for (const digit of pin) fireEvent.press(await screen.findByLabelText(digit));
  fireEvent.press(screen.getByText('Sign in'));
}

it('counts down and disables the keypad after 5 wrong PINs', async () => {
  await renderSignedInApp(backend, {
    role: 'usher',
    prepare: async (store) => store.dispatch(lockRegister()),
  });
  for (const remaining of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await submitPin('0000');
    await screen.findByText(`Wrong PIN. ${remaining} left.`);
  }
  await submitPin('0000');

  expect(await screen.findByText(/Try again in 4:5\d/)).toBeOnTheScreen();
  expect(screen.getByLabelText('1')).toBeDisabled();
});

it('hides the management screens from a cashier without the right', async () => {
  await renderSignedInApp(backend, { role: 'cashier' });
  fireEvent.press(await screen.findByText('More'));

  expect(await screen.findByText('Settings')).toBeOnTheScreen();
  expect(screen.queryByText('Users & Rights')).toBeNull();
});

it('signs in through the Retry toast after a timeout', async () => {
  const httpApi = createHttpApi(backend.gateway.apiUrl);
  const sendLogin = jest
    .fn(httpApi.call)
    .mockRejectedValueOnce(new ApiError('timeout', 'No reply'));
  const call = (endpoint, ...rest) =>
    (endpoint === loginEndpoint ? sendLogin : httpApi.call)(endpoint, ...rest);
  renderNewApp(backend, { api: { call } });
  fireEvent.changeText(await screen.findByLabelText('E-mail'), backend.organisation.login.email);
  fireEvent.changeText(screen.getByLabelText('Password'), backend.organisation.login.password);
  fireEvent.press(screen.getByText('Sign in'));

  fireEvent.press(await screen.findByText('Retry'));

  expect(await screen.findByText('Who is selling?')).toBeOnTheScreen();
});
