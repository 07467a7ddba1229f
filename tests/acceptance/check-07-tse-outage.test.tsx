import { screen, waitFor } from '@testing-library/react-native';
import { startAppTestBackend } from '@/tests/support/render-app';
import { pressButton, renderCartOfTwo } from '@/tests/support/sale-screen';
import type { TestBackend } from '@/tests/support/test-backend';

const { getFiscalResult } = globalThis.requireNodeModule('server/src/fiscal/results.ts');

const SIGNING_DEADLINE_MS = 60_000;

let backend: TestBackend;

beforeAll(async () => {
  backend = await startAppTestBackend();
});

afterAll(() => backend.stop());

async function getOrderFiscalState(): Promise<string> {
  const { database, organisation } = backend;
  const order = await database.selectFrom('orders').select('id').executeTakeFirstOrThrow();
  const result = await getFiscalResult(database, {
    organisationId: organisation.id,
    recordId: order.id,
  });
  return result.state;
}

it(
  'check 7: prints "TSE failure" while the fiscal service is blocked, and signs within 60 s afterwards',
  async () => {
    await renderCartOfTwo(backend);
    backend.fiscal.setFaults({ isUnreachable: true });

    await pressButton('Pay with €30 in cash');

    await waitFor(() => expect(backend.printer.getPrintouts()).toHaveLength(3));
    expect(backend.printer.getPrintouts()[2].text).toContain('TSE failure');
    await pressButton(/^Last sale/);
    expect(await screen.findByText('TSE failure')).toBeOnTheScreen();
    expect(await getOrderFiscalState()).toBe('pending');

    backend.fiscal.setFaults({ isUnreachable: false });

    await waitFor(async () => expect(await getOrderFiscalState()).toBe('signed'), {
      timeout: SIGNING_DEADLINE_MS,
      interval: 250,
    });
  },
  2 * SIGNING_DEADLINE_MS,
);
