import { fireEvent, screen } from '@testing-library/react-native';
import { buildOrder, buildPaidOrder, findCatalogueItem } from '@/dev/seed/orders';
import { type PaidOrder, submitOrderEndpoint } from '@/domain/api/orders';
import type { TestBackend } from './test-backend';

/** Sells one €12.50 ticket for each name, for cash, on a register of its own. */
export async function sellToHolders(
  { organisation }: TestBackend,
  ...holderNames: string[]
): Promise<PaidOrder> {
  const device = await organisation.signInDevice();
  const item = findCatalogueItem(await organisation.syncCatalogue());
  const tickets = holderNames.map((holderName) => ({ holderName }));
  const order = buildPaidOrder(device, buildOrder(item, tickets));
  await device.call(submitOrderEndpoint, { body: order });
  return order;
}

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

/** Searches for `query` on the Orders tab and opens the result whose title is `title`. */
export async function openOrderBySearch(query: string, title: string): Promise<void> {
  fireEvent.press(await screen.findByText('Orders'));
  fireEvent.changeText(await screen.findByLabelText('Search orders'), query);
  fireEvent.press(await screen.findByText(title));
  await screen.findByText('Payment');
}
