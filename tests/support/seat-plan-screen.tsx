import { fireEvent, screen } from '@testing-library/react-native';
import { recordOpeningFloat } from '@/core/cash-book/movements';
import { renderSignedInApp } from './render-app';
import type { TestBackend } from './test-backend';
import type { TestStoreOptions } from './test-store';

/** Renders the app on a new register and opens the seat plan of "The Magic Flute". */
export async function openSeatPlan(backend: TestBackend, options?: TestStoreOptions) {
  const app = await renderSignedInApp(backend, {
    ...options,
    prepare: (store) => store.dispatch(recordOpeningFloat(1000)),
  });
  fireEvent.press(await screen.findByText('The Magic Flute'));
  fireEvent.press(await screen.findByRole('button', { name: 'Seat plan' }));
  await screen.findByRole('button', { name: 'Show as list' });
  return app;
}

/** `openSeatPlan`, as a list with row A expanded. */
export async function openSeatList(backend: TestBackend, options?: TestStoreOptions) {
  await openSeatPlan(backend, options);
  fireEvent.press(screen.getByRole('button', { name: 'Show as list' }));
  fireEvent.press(await screen.findByText('Stalls · Row A'));
}

export function querySeat(seatNumber: number) {
  return screen.queryByRole('checkbox', { name: new RegExp(`Row A · Seat ${seatNumber},`) });
}

export function pressSeat(seatNumber: number): void {
  fireEvent.press(
    screen.getByRole('checkbox', { name: new RegExp(`Row A · Seat ${seatNumber},`) }),
  );
}
