/** Cash book requests as a device would send them, for server tests, scenes and benchmarks. */
import { randomUUID } from 'node:crypto';
import type { ApiDevice } from '@/dev/backend/api-device';
import {
  type CashMovement,
  getCashBalanceEndpoint,
  recordCashMovementEndpoint,
  recordFloatEndpoint,
} from '@/domain/api/cash-book';
import { closeDayEndpoint, type DayReport } from '@/domain/api/day-close';

/** Resolves to the id of the float's fiscal record. */
export async function sendFloat(
  device: ApiDevice,
  amountCents: number,
  occurredAt = new Date().toISOString(),
): Promise<string> {
  const body = { id: randomUUID(), origin: device.createOrigin(), occurredAt, amountCents };
  return (await device.call(recordFloatEndpoint, { body })).id;
}

export function buildCashMovement(
  device: ApiDevice,
  overrides: Partial<CashMovement> = {},
): CashMovement {
  return {
    id: randomUUID(),
    origin: device.createOrigin(),
    occurredAt: new Date().toISOString(),
    direction: 'cash_out',
    category: 'other',
    amountCents: 1500,
    reason: 'Coins for the cloakroom',
    ...overrides,
  };
}

/** The default takes out €15.00. Resolves to the id of the movement's fiscal record. */
export async function sendCashMovement(
  device: ApiDevice,
  overrides: Partial<CashMovement> = {},
): Promise<string> {
  const body = buildCashMovement(device, overrides);
  return (await device.call(recordCashMovementEndpoint, { body })).id;
}

/** The default count is the expected amount. */
export async function sendDayClose(device: ApiDevice, countedCents?: number): Promise<DayReport> {
  const { balanceCents, lastRecordNumber } = await device.call(getCashBalanceEndpoint, {});
  const body = { id: randomUUID(), lastRecordNumber, countedCents: countedCents ?? balanceCents };
  return device.call(closeDayEndpoint, { body });
}
