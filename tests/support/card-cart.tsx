import { screen, userEvent } from '@testing-library/react-native';
import { pairTerminal, updateCardSettings } from '@/core/card/settings';
import { recordOpeningFloat } from '@/core/cash-book/movements';
import { fillCart } from '@/dev/seed/cart';
import { renderSignedInApp } from './render-app';

/** Renders Sale with two €24.00 tickets in the cart, on a register paired with the simulator. */
export async function renderCardCart(backend, cardSettings = {}) {
  await backend.database.deleteFrom('cardSettings').execute();
  return renderSignedInApp(backend, {
    async prepare(store) {
      await store.dispatch(pairTerminal(backend.cardTerminal.settings));
      await store.dispatch(updateCardSettings(cardSettings));
      await store.dispatch(recordOpeningFloat(1000));
      await fillCart(store, 2, { eventTitle: 'Jazz Night', priceCents: 2400 });
    },
  });
}

export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}
