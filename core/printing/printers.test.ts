import type { NodeStore } from '@/dev/backend/node-store';
import { startTestBackend, type TestBackend } from '@/tests/support/test-backend';
import { startTestStore } from '@/tests/support/test-store';
import { checkPrinters, removePrinter } from './printers';
import { selectIsPaperLow, selectPrinters } from './selectors';

let backend: TestBackend;
let store: NodeStore;

beforeAll(async () => {
  backend = await startTestBackend();
  await backend.printer.setFault('paper_low');
});

beforeEach(async () => {
  store = await startTestStore(backend);
  await store.dispatch(checkPrinters());
});

afterEach(() => store.stop());
afterAll(() => backend.stop());

it('reports low paper after a status check', () => {
  expect(selectIsPaperLow(store.getState())).toBe(true);
});

it('ignores the low paper of a removed printer', async () => {
  for (const { id } of selectPrinters(store.getState())) await store.dispatch(removePrinter(id));

  expect(selectIsPaperLow(store.getState())).toBe(false);
});
