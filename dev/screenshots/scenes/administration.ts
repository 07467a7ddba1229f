import { recordOpeningFloat } from '@/core/cash-book/movements';
import { fillNewPin } from '@/dev/browser/account-steps';
import type { Scenes } from '@/dev/screenshots/scene';
import { openMoreRows, playUnavailableStates, pressText } from '../office-steps';

export const scenes: Scenes = {
  async users({ backend, openApp, capture, t, isTablet }) {
    const app = await openApp();
    await openMoreRows(app, t('accounts.users.title'));
    await capture('users');
    await app.press(t('accounts.users.add'));
    await app.fill(t('accounts.name'), 'Łucja Nowak');
    await fillNewPin(app, t, '2580');
    await capture('new-cashier');
    await app.press(t('common.add'));
    await app.press(t('accounts.users.resetPin'));
    await app.fill(t('accounts.pinForm.pin'), '123');
    await app.press(t('common.save'));
    await capture('reset-pin-invalid');
    await app.press(t('common.cancel'));
    await app.press(t('accounts.users.deactivate'));
    await capture('deactivate');
    await app.press(t('accounts.users.deactivateConfirm'));
    await app.waitForText(t('accounts.users.activate'));
    await capture('cashier-deactivated');
    if (!isTablet) await app.press(t('common.back'));

    backend.gateway.setNetworkState('refused');
    await pressText(app, backend.organisation.cashiers.cashier.name);
    await app.press(t('accounts.rights.cancel.title'));
    await app.waitForText(t('accounts.offlineEdit'));
    await capture('cashier-offline');
  },

  async organisation({ backend, openApp, capture, t, isTablet }) {
    const app = await openApp();
    const goBack = (): Promise<void> => app.press(t('common.back'));
    await openMoreRows(app);
    await capture('more');
    await pressText(app, t('accounts.settings.title'));
    await capture('settings');
    await goBack();

    await pressText(app, t('accounts.auditLog.title'));
    await app.waitForText(t('accounts.auditLog.actions.register_bound'));
    await capture('audit-log');
    await goBack();

    await pressText(app, t('accounts.company.title'));
    await capture('company');
    await app.press(t('accounts.company.isVenueAtCompany'));
    await app.fill(t('accounts.company.venueName'), 'Sommerbühne am Kanal');
    await goBack();
    await capture('company-discard');
    await app.press(t('common.discard.confirm'));

    await pressText(app, t('accounts.registers.title'));
    await app.waitForText(t('accounts.registers.noDevice'));
    await capture('registers');
    await pressText(app, backend.organisation.register.name);
    await capture('register-free');
    if (!isTablet) await goBack();
    await pressText(app, t('accounts.registers.thisDevice'));
    await app.press(t('accounts.rename'));
    await app.stallRequests('/registers');
    await app.press(t('common.save'));
    await capture('rename-busy');
  },

  unavailable: (context) =>
    playUnavailableStates(context, async ({ blockRequests, captureState }) => {
      const { openApp, t } = context;
      const app = await openApp();
      await blockRequests(app, '/registers', '/audit-log', '/fiscal/status');
      await openMoreRows(app, t('accounts.registers.title'));
      await captureState(app, 'registers');
      await app.press(t('common.back'));
      await pressText(app, t('accounts.auditLog.title'));
      await captureState(app, 'audit-log');
      await app.press(t('common.back'));
      await pressText(app, t('accounts.settings.title'));
      await pressText(app, t('fiscal.title'));
      await captureState(app, 'fiscal');
    }),

  async 'without rights'({ openApp, capture, t }) {
    const app = await openApp({
      role: 'cashier',
      prepare: (store) => store.dispatch(recordOpeningFloat(20_000)),
    });
    await app.selectTab('cashBook');
    await app.waitForText(t('cashBook.balance'));
    await capture('cash-book-cashier');
    await openMoreRows(app);
    await capture('more-cashier');
    await pressText(app, t('printing.title'));
    await pressText(app, 'Counter printer');
    await capture('printer-cashier');
  },
};
