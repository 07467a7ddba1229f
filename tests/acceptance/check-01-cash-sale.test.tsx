import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { startAppTestBackend } from '@/tests/support/render-app';
import { pressButton, renderCartOfTwo } from '@/tests/support/sale-screen';
import type { TestBackend } from '@/tests/support/test-backend';

const { verifyQrPayload } = globalThis.requireNodeModule('server/src/fiscal/verify-signature.ts');

let backend: TestBackend;

beforeAll(async () => {
  backend = await startAppTestBackend();
});

afterAll(() => backend.stop());

it('check 1: sells 2 tickets for €30 with €5.00 change, a signed receipt and a balance of €35.00', async () => {
  const { registerId } = await renderCartOfTwo(backend);

  await pressButton('Cash');
  await pressButton('Add €20');
  await pressButton('Add €10');
  expect(screen.getByLabelText('Change €5.00')).toBeOnTheScreen();
  await pressButton('Confirm');

  expect(await screen.findByLabelText(/^Last sale R1-000002, Change €5.00$/)).toBeOnTheScreen();
  await waitFor(() => expect(backend.printer.getPrintouts()).toHaveLength(3));
  expect(backend.printer.getDrawerPulses()).toHaveLength(1);
  const receipt = backend.printer.getPrintouts()[2];
  expect(receipt.text).toMatch(/Signature counter\s+\d+/);
  expect(verifyQrPayload(receipt.qrCodes[0])).toBe(true);

  fireEvent.press(screen.getByText('Cash book'));
  expect(await screen.findAllByText('€35.00')).not.toHaveLength(0);
  const ledger = await backend.database
    .selectFrom('registerLedgers')
    .select('balanceCents')
    .where('registerId', '=', registerId)
    .executeTakeFirst();
  expect(ledger).toEqual({ balanceCents: 3500 });
});
