import { randomUUID } from 'node:crypto';
import type { Backend } from '@/dev/backend/backend';
import { PRINTER_KINDS } from '@/domain/api/printers';
import type { TcpAddress } from '@/services/transport/transport';

/** Written to the tables, because the route needs a device and the seeded register has none yet. */
export async function seedPrinter(
  { database }: Backend,
  owner: { organisationId: string; registerId: string },
  { host, port }: TcpAddress,
): Promise<void> {
  const printerId = randomUUID();
  await database
    .insertInto('printers')
    .values({
      ...owner,
      id: printerId,
      name: 'Counter printer',
      kind: 'receipt',
      connection: JSON.stringify({ type: 'lan', host, port }),
      columnCount: 48,
      feedback: 'confirmation',
      hasDrawer: true,
    })
    .execute();
  await database
    .insertInto('defaultPrinters')
    .values(PRINTER_KINDS.map((kind) => ({ registerId: owner.registerId, kind, printerId })))
    .execute();
}
