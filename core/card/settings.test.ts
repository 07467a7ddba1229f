import { startCardTerminalSimulator } from '@/dev/simulators/card-terminal';
import { startTestBackend } from '@/tests/support/test-backend';
import { startTestStore } from '@/tests/support/test-store';
import { pairTerminal, updateCardSettings } from './settings';

let backend;
let terminal;
let store;

beforeAll(async () => {
  backend = await startTestBackend();
});

beforeEach(async () => {
  terminal = await startCardTerminalSimulator();
  store = await startTestStore(backend);
  await store.dispatch(pairTerminal(terminal.settings));
});

afterEach(async () => {
  store.stop();
  await backend.database.deleteFrom('cardSettings').execute();
  await terminal.stop();
});

afterAll(() => backend.stop());

describe('pairTerminal', () => {
  it('stores nothing for a wrong password', async () => {
    await store.dispatch(updateCardSettings({ terminal: null }));

    const result = await store.dispatch(pairTerminal({ ...terminal.settings, password: '000000' }));

    expect(result).toEqual({ isSuccessful: false, reason: 'terminal_error' });
    expect(store.getState().card.settings[store.registerId].terminal).toBeNull();
  });

  it('refuses a terminal that serves another register', async () => {
    const otherStore = await startTestStore(backend);

    const pairing = otherStore.dispatch(pairTerminal(terminal.settings)).finally(otherStore.stop);

    await expect(pairing).rejects.toMatchObject({ code: 'terminal_taken' });
  });
});
