import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { storeAttempt } from '@/core/orders/attempt-storage';
import { enqueuePrintJobs } from '@/core/printing/print-queue';
import { selectIsPrintPending } from '@/core/printing/selectors';
import { selectRegister } from '@/core/session/selectors';
import { openOrderBySearch, pressControl, sellToHolders } from '@/tests/support/customer-search';
import { renderSignedInApp, startAppTestBackend } from '@/tests/support/render-app';
import type { TestBackend } from '@/tests/support/test-backend';
import { waitUntil } from '@/tests/support/wait-until';

let backend: TestBackend;

beforeAll(async () => {
  backend = await startAppTestBackend();
});
beforeEach(() => backend.printer.clear());
afterAll(() => backend.stop());

it("prints an order's pending ticket from its detail", async () => {
  const { id } = await sellToHolders(backend, 'Anna Berg');
  await backend.printer.setFault('offline');
  await renderSignedInApp(backend, {
    async prepare(store) {
      const document = [{ type: 'text' as const, text: 'Original' }];
      await store.dispatch(
        enqueuePrintJobs({ groupId: id, label: 'R1' }, [{ id, kind: 'ticket', document }]),
      );
      await waitUntil(() => selectIsPrintPending(store.getState(), id));
      await backend.printer.setFault(null);
    },
  });
  await openOrderBySearch('berg', 'Anna Berg');

  // The first Retry is the order's; the toast after the restart has another.
  await userEvent.press(screen.getAllByRole('button', { name: 'Retry' })[0]!);

  await waitFor(() => expect(backend.printer.getPrintouts()).toMatchObject([{ text: 'Original' }]));
});

it('opens the drawer for a refund that a crash left unpaid', async () => {
  const payOut = { orderNumber: 'R1-000002', method: 'cash', amountCents: 1250 } as const;
  await renderSignedInApp(backend, {
    prepare(store) {
      const registerId = selectRegister(store.getState())!.id;
      return store.dispatch(
        storeAttempt({ reversalId: randomUUID(), registerId, sentAtMs: Date.now(), payOut }),
      );
    },
  });

  await pressControl('Refund');
  await pressControl('Open the drawer');

  await waitFor(() => expect(backend.printer.getDrawerPulses()).toHaveLength(1));
  expect(screen.queryByText('Refund of €12.50 is due')).toBeNull();
});
