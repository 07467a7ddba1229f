import { fireEvent, screen } from '@testing-library/react-native';
import * as keepAwake from 'expo-keep-awake';
import { Dimensions } from 'react-native';
import { createNodeDependencies } from '@/dev/backend/node-dependencies';
import { createScriptedApi } from '@/dev/fakes/scripted-api';
import { fillCart } from '@/dev/seed/cart';
import { renderApp, renderSignedInApp, startAppTestBackend } from '@/tests/support/render-app';
import type { TestBackend } from '@/tests/support/test-backend';
import { listPermittedTabs } from './navigation/tabs';

let backend: TestBackend;

beforeAll(async () => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  backend = await startAppTestBackend();
});

afterAll(() => backend.stop());

async function findTabLabels(): Promise<string[]> {
  const tabs = await screen.findAllByRole('tab');
  return tabs.map(({ props }) => props.accessibilityLabel);
}

describe('tabs', () => {
  it.each([
    ['manager', ['Sell', 'Orders', 'Entry', 'Cash book', 'More']],
    ['cashier', ['Sell', 'Orders', 'Cash book', 'More']],
    ['usher', ['Entry', 'More']],
  ] as const)('shows the %s only the tabs of their rights', async (role, expectedLabels) => {
    await renderSignedInApp(backend, { role });
    expect(await findTabLabels()).toEqual(expectedLabels);
  });

  it.each(['sell', 'manageUsers'] as const)('includes Orders for the right %s alone', (right) => {
    expect(listPermittedTabs([right]).map(({ name }) => name)).toContain('OrdersTab');
  });

  it('hides the tab bar on a nested screen of a phone', async () => {
    await renderSignedInApp(backend);
    fireEvent.press(await screen.findByRole('tab', { name: 'More' }));
    fireEvent.press(await screen.findByText('Settings'));
    await screen.findByRole('button', { name: 'Back' });
    expect(screen.queryAllByRole('tab')).toEqual([]);
  });
});

describe('header', () => {
  it("locks the register on a press of the cashier's initials", async () => {
    await renderSignedInApp(backend);
    fireEvent.press(await screen.findByRole('tab', { name: 'More' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Mara Keller: switch cashier' }));
    expect(await screen.findByText('Who is selling?')).toBeOnTheScreen();
  });
});

describe('crash recovery', () => {
  // React logs the error that the boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
  afterEach(() => jest.mocked(console.error).mockRestore());

  it('starts on the second attempt after the storage failed on the first', async () => {
    const dependencies = createNodeDependencies(createScriptedApi());
    jest
      .spyOn(dependencies.storage, 'getAllKeys')
      .mockRejectedValueOnce(new Error('Database is locked'));
    renderApp(dependencies);
    fireEvent.press(await screen.findByRole('button', { name: 'Restart Foyer' }));
    expect(await screen.findByText('Welcome to Foyer')).toBeOnTheScreen();
  });

  it('keeps the cart after a rendering error', async () => {
    const failingHook = jest.spyOn(keepAwake, 'useKeepAwake').mockImplementation(() => {
      throw new TypeError('Simulated rendering error');
    });
    await renderSignedInApp(backend, { prepare: (store) => fillCart(store, 3) });
    const restartButton = await screen.findByRole('button', { name: 'Restart Foyer' });
    failingHook.mockRestore();
    fireEvent.press(restartButton);
    expect(await screen.findByText('€37.50')).toBeOnTheScreen();
  });
});
