import { screen, userEvent } from '@testing-library/react-native';
import type { ApiDevice } from '@/dev/backend/api-device';
import { sendDayClose, sendFloat } from '@/dev/seed/cash-book';
import { buildOrder, findCatalogueItem } from '@/dev/seed/orders';
import { payAndSign } from '@/dev/seed/trading';
import { renderSignedInApp } from './render-app';
import type { TestBackend } from './test-backend';

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** One sale of €25 on a new register. */
export async function seedClosedDay({ organisation }: TestBackend): Promise<ApiDevice> {
  const device = await organisation.signInDevice();
  const item = findCatalogueItem(await organisation.syncCatalogue());
  await sendFloat(device, 1000);
  await payAndSign(device, buildOrder(item, 2));
  await sendDayClose(device, 3500);
  return device;
}

export async function openExports(backend: TestBackend): Promise<void> {
  await renderSignedInApp(backend);
  await userEvent.press(await screen.findByText('More'));
  await userEvent.press(await screen.findByText('Exports & Archive'));
}
