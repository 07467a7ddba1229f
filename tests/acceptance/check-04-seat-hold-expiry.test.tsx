import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { healthEndpoint } from '@/domain/api/health';
import type { Api } from '@/services/api/api';
import { createHttpApi } from '@/services/api/http-api';
import { startAppTestBackend } from '@/tests/support/render-app';
import { openSeatList, pressSeat, querySeat } from '@/tests/support/seat-plan-screen';
import type { TestBackend } from '@/tests/support/test-backend';

const OPERA = { eventSlug: 'magic-flute' };
const MINUTE_MS = 60_000;

let backend: TestBackend;

beforeAll(async () => {
  backend = await startAppTestBackend();
});

afterAll(() => backend.stop());

/** Advances the device's clock and the server time that it reads, instead of waiting. */
function createAdjustableClock() {
  const api = createHttpApi(backend.gateway.apiUrl);
  let elapsedMs = 0;
  const getTime = (): number => Date.now() + elapsedMs;
  const call: Api['call'] = async (endpoint, input, options) => {
    const response = await api.call(endpoint, input, options);
    const isHealthCheck = endpoint.path === healthEndpoint.path;
    return isHealthCheck
      ? { ...response, serverTime: new Date(getTime()).toISOString() }
      : response;
  };
  return {
    overrides: { api: { ...api, call }, getDeviceTime: getTime },
    advanceMinutes: (minutes: number) => (elapsedMs += minutes * MINUTE_MS),
  };
}

describe('check 4: seat hold expiry', () => {
  it('frees the seat and takes it out of the cart after 10 minutes', async () => {
    const { overrides, advanceMinutes } = createAdjustableClock();
    await openSeatList(backend, { overrides });
    pressSeat(5);
    await screen.findByText(/^Held for (10:00|9:\d\d)$/);
    advanceMinutes(9);
    await screen.findByText(/^Held for (1:00|0:\d\d)$/);
    expect(querySeat(5)).toBeChecked();

    advanceMinutes(1);

    const notice = await screen.findByLabelText('Hold expired');
    expect(within(notice).getByText('Stalls · Row A · Seat 5')).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('button', { name: 'OK' }));
    expect(querySeat(5)).not.toBeChecked();
    expect(screen.getByText('€0.00')).toBeOnTheScreen();
    await waitFor(() => expect(backend.shop.listHolds(OPERA)).toEqual([]));
  });

  it('counts down by the time of the server when the device clock is an hour ahead', async () => {
    await openSeatList(backend, {
      overrides: { getDeviceTime: () => Date.now() + 60 * MINUTE_MS },
    });

    pressSeat(1);

    expect(await screen.findByText(/^Held for 9:[45]\d$/)).toBeOnTheScreen();
    expect(querySeat(1)).toBeChecked();
  });
});
