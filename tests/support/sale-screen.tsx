import { fireEvent, screen } from '@testing-library/react-native';
import { recordOpeningFloat } from '@/core/cash-book/movements';
import { renderSignedInApp } from './render-app';
import type { TestBackend } from './test-backend';

export const ADULT_TILE = 'Add Adult, €12.50';

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

/** Renders the app on a register with a €10 float, with two €12.50 tickets in the cart. */
export async function renderCartOfTwo(backend: TestBackend) {
  const app = await renderSignedInApp(backend, {
    prepare: (store) => store.dispatch(recordOpeningFloat(1000)),
  });
  await pressButton(/^Light and Shadow/);
  await pressButton(ADULT_TILE);
  await pressButton(ADULT_TILE);
  return app;
}
