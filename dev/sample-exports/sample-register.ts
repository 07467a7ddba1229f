/** A register that trades through the HTTP API and prints on the printer simulator. */
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { buildReversalReceipt, buildSaleReceipt } from '@/core/orders/documents';
import type { ApiDevice } from '@/dev/backend/api-device';
import type { Backend } from '@/dev/backend/backend';
import { createDevPrinterDependencies } from '@/dev/fakes/printer-dependencies';
import { sendDayClose } from '@/dev/seed/cash-book';
import { cancelOrder, payAndSign } from '@/dev/seed/trading';
import { connectNodeTcp } from '@/dev/transport/node-tcp';
import { getSessionEndpoint } from '@/domain/api/accounts';
import { getCashBalanceEndpoint } from '@/domain/api/cash-book';
import { checkFiscalConnectionEndpoint } from '@/domain/api/fiscal';
import { getOrderEndpoint, type OrderDetail, type SaleDetail } from '@/domain/api/order-search';
import {
  abortOrderEndpoint,
  type Order,
  type Payment,
  signOrderEndpoint,
  submitOrderEndpoint,
} from '@/domain/api/orders';
import type { PrintDocument } from '@/domain/documents/blocks';
import { buildDayReportDocument } from '@/domain/documents/z-report';

const POLL_INTERVAL_MS = 100;

export interface SampleRegister {
  device: ApiDevice;
  sell(order: Order, payment?: Payment): Promise<Order>;
  abort(order: Order): Promise<void>;
  cancel(order: Order, ticketIds?: string[]): Promise<void>;
  /** Resolves once no record is pending and no outage is open. */
  waitForFiscalRecovery(): Promise<void>;
  closeDay(differenceCents: number): Promise<void>;
}

export async function openSampleRegister(
  backend: Backend,
  device: ApiDevice,
): Promise<SampleRegister> {
  const { organisation } = await device.call(getSessionEndpoint, {});
  const options = { organisation, language: 'en', isReprint: false } as const;
  const printer = createDevPrinterDependencies(connectNodeTcp).getPrinter({
    connection: { type: 'lan', host: backend.printer.host, port: backend.printer.port },
    columnCount: 48,
    feedback: 'confirmation',
  });

  async function print(document: PrintDocument): Promise<void> {
    await printer.print(document, async () => true);
  }

  async function getSale({ id }: Order): Promise<[OrderDetail, SaleDetail]> {
    const detail = await device.call(getOrderEndpoint, { params: { id }, query: {} });
    return [detail, detail.sale as SaleDetail];
  }

  return {
    device,
    async sell(order, payment) {
      await device.call(submitOrderEndpoint, { body: order });
      await payAndSign(device, order, payment);
      await print(buildSaleReceipt(...(await getSale(order)), options));
      return order;
    },
    async abort(order) {
      await device.call(submitOrderEndpoint, { body: order });
      const times = { startedAt: order.startedAt, abortedAt: new Date().toISOString() };
      const body = { id: randomUUID(), origin: device.createOrigin(), ...times };
      await device.call(abortOrderEndpoint, { params: { id: order.id }, body });
    },
    async cancel(order, ticketIds) {
      const reversal = await cancelOrder(device, order, ticketIds);
      const fiscalResult = await device.call(signOrderEndpoint, { params: { id: reversal.id } });
      await print(
        buildReversalReceipt(...(await getSale(order)), { ...reversal, fiscalResult }, options),
      );
    },
    async waitForFiscalRecovery() {
      for (;;) {
        const { pendingCount, state } = await device.call(checkFiscalConnectionEndpoint, {});
        if (pendingCount === 0 && state === 'operational') return;
        await sleep(POLL_INTERVAL_MS);
      }
    },
    async closeDay(differenceCents) {
      const { balanceCents } = await device.call(getCashBalanceEndpoint, {});
      const report = await sendDayClose(device, balanceCents + differenceCents);
      const { register } = await device.call(getSessionEndpoint, {});
      const printedAt = new Date().toISOString();
      await print(
        buildDayReportDocument({
          ...options,
          registerName: register?.name ?? '',
          registerSerialNumber: register?.serialNumber ?? null,
          report,
          printedAt,
        }),
      );
    },
  };
}
