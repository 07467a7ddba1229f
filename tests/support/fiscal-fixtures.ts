import type { ApiDevice } from '@/dev/backend/api-device';
import { sendFloat } from '@/dev/seed/cash-book';
import type { FiscalFaults } from '@/dev/simulators/fiscal';
import { getCashBookEndpoint } from '@/domain/api/cash-book';
import { checkFiscalConnectionEndpoint } from '@/domain/api/fiscal';
import { waitForFiscalResult } from '@/server/src/fiscal/results';
import type { TestBackend } from './test-backend';

/** A register in operation with a cashbox of its own, so that its faults reach no other test. */
export async function openFiscalRegister(backend: TestBackend) {
  const { id: registerId, middlewareCashboxId } = await backend.organisation.addRegister();
  const device: ApiDevice = await backend.organisation.signInDevice({ registerId });
  const checkConnection = () => device.call(checkFiscalConnectionEndpoint, {});
  await checkConnection();

  return {
    device,
    checkConnection,
    setFaults: (faults: Partial<FiscalFaults>) =>
      backend.fiscal.setFaults(faults, middlewareCashboxId),
    /** What the middleware booked after the initial operation. */
    listReceipts: () => backend.fiscal.listReceipts(middlewareCashboxId).slice(1),
    waitForResult: (recordId: string) =>
      waitForFiscalResult(backend.context, { organisationId: backend.organisation.id, recordId }),
  };
}

/** `openFiscalRegister` with a signed float. */
export async function openFiscalDay(
  backend: TestBackend,
  floatCents = 10_000,
  occurredAt?: string,
) {
  const register = await openFiscalRegister(backend);
  await register.waitForResult(await sendFloat(register.device, floatCents, occurredAt));
  return { ...register, getCashBook: () => register.device.call(getCashBookEndpoint, {}) };
}
