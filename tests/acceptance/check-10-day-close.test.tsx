import { screen, userEvent } from '@testing-library/react-native';
import { recordOpeningFloat } from '@/core/cash-book/movements';
import { payCash } from '@/core/checkout/commit-payment';
import { selectWaitingCount } from '@/core/outbox/selectors';
import { waitForState } from '@/core/wait-for-state';
import { fillCart } from '@/dev/seed/cart';
import { pressButton } from '@/tests/support/press-button';
import { renderSignedInApp, startAppTestBackend } from '@/tests/support/render-app';
import type { TestBackend } from '@/tests/support/test-backend';

let backend: TestBackend;

/** A float of €110 and a cash sale of €25, so that €135 are expected. Then it counts €130. */
async function countDrawer(networkStateAtSale: 'connected' | 'refused'): Promise<string> {
  const { registerId } = await renderSignedInApp(backend, {
    async prepare(store) {
      await fillCart(store, 2);
      await store.dispatch(recordOpeningFloat(11_000));
      await store.dispatch(waitForState((state) => selectWaitingCount(state) === 0));
      backend.gateway.setNetworkState(networkStateAtSale);
      await store.dispatch(payCash(2500));
    },
  });
  await userEvent.press(await screen.findByText('Cash book'));
  await pressButton('Day close');
  await userEvent.paste(await screen.findByLabelText('Number of €100'), '1');
  await userEvent.paste(screen.getByLabelText('Number of €10'), '3');
  return registerId;
}

async function confirmDayClose(): Promise<void> {
  await userEvent.press(
    await screen.findByRole('button', { name: 'Close the day', disabled: false }),
  );
  await pressButton('Close and print');
  await screen.findByText('Day closed');
}

function listDayCloses(registerId: string) {
  return backend.database
    .selectFrom('dayCloses')
    .select(['expectedCents', 'countedCents', 'differenceCents'])
    .where('registerId', '=', registerId)
    .execute();
}

beforeAll(async () => {
  backend = await startAppTestBackend();
});

beforeEach(() => backend.gateway.setNetworkState('connected'));
afterAll(() => backend.stop());

describe('check 10: day close', () => {
  it('records a difference of −€5.00 when €130 are counted and €135 expected', async () => {
    const registerId = await countDrawer('connected');
    expect(screen.getByTestId('cash-difference')).toHaveTextContent('−€5.00');

    await confirmDayClose();

    expect(await listDayCloses(registerId)).toEqual([
      { expectedCents: 13_500, countedCents: 13_000, differenceCents: -500 },
    ]);
  });

  it('is refused while an order is unsynced, and keeps the count until it is', async () => {
    const registerId = await countDrawer('refused');

    expect(await screen.findByText('1 entry is not synced yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Close the day' })).toBeDisabled();
    expect(await listDayCloses(registerId)).toEqual([]);

    backend.gateway.setNetworkState('connected');
    await confirmDayClose();

    expect(await listDayCloses(registerId)).toMatchObject([{ differenceCents: -500 }]);
  });
});
