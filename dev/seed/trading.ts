/** The steps of a trading day through the HTTP API. */
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { ApiDevice } from '@/dev/backend/api-device';
import {
  createExportEndpoint,
  type ExportFormat,
  type ExportJob,
  getExportEndpoint,
} from '@/domain/api/exports';
import { cancelOrderEndpoint, type Reversal } from '@/domain/api/order-cancellation';
import {
  type Order,
  type PaidOrder,
  type Payment,
  signOrderEndpoint,
  submitOrderEndpoint,
} from '@/domain/api/orders';
import { buildPaidOrder } from './orders';

const POLL_INTERVAL_MS = 50;

export async function payAndSign(
  device: ApiDevice,
  order: Order,
  payment?: Payment,
): Promise<PaidOrder> {
  const paidOrder = buildPaidOrder(device, order, payment);
  await device.call(submitOrderEndpoint, { body: paidOrder });
  await device.call(signOrderEndpoint, { params: { id: order.id } });
  return paidOrder;
}

export function cancelOrder(
  device: ApiDevice,
  { id }: Order,
  ticketIds?: string[],
): Promise<Reversal> {
  const body = { id: randomUUID(), reason: 'Kunde verhindert', ticketIds };
  return device.call(cancelOrderEndpoint, { params: { id }, body });
}

/** Resolves to the job once it is done or has failed. */
export async function waitForExport(device: ApiDevice, id: string): Promise<ExportJob> {
  for (;;) {
    const job = await device.call(getExportEndpoint, { params: { id } });
    if (job.state === 'done' || job.state === 'failed') return job;
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Exports every closed day unless `range` narrows it. */
export async function runExport(
  device: ApiDevice,
  format: ExportFormat,
  range = { from: '2000-01-01', to: '2099-12-31' },
): Promise<ExportJob> {
  const { id } = await device.call(createExportEndpoint, { body: { format, ...range } });
  return waitForExport(device, id);
}

export async function downloadExport({ fileUrl, id, failure }: ExportJob): Promise<Buffer> {
  if (!fileUrl) throw new Error(`Export ${id} has no file; its failure is ${failure}`);
  const response = await fetch(fileUrl);
  if (!response.ok)
    throw new Error(`The download of export ${id} returned status ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}
