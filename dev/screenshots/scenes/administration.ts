import { fillNewPin } from '@/dev/browser/account-steps';
import type { AppDriver } from '@/dev/browser/app-driver';
import type { Scenes } from '@/dev/screenshots/scene';

/** A row's accessible name is its title followed by its caption. */
function pressRow(app: AppDriver, title: string, caption = ''): Promise<void> {
  return app.press(new RegExp(`${title}\\s*${caption}`));
}

export const scenes: Scenes = {
  async manager({ openApp, capture, t, isTablet }) {
    const app = await openApp();
    const openLink = (
      key: 'settings' | 'users' | 'registers' | 'company' | 'auditLog',
    ): Promise<void> => pressRow(app, t(`accounts.${key}.title`), t(`accounts.${key}.caption`));
    const goBack = (): Promise<void> => app.press(t('common.back'));

    await app.selectTab('more');
    await capture('more');
    await openLink('settings');
    await capture('settings');
    await goBack();

    await openLink('users');
    await capture('users');
    await app.press(t('accounts.users.add'));
    await app.fill(t('accounts.name'), 'Łucja von Hohenberg-Schwarzenfels');
    await fillNewPin(app, t, '2580');
    await capture('new-cashier');
    await app.press(t('common.add'));
    await app.waitForText(t('accounts.users.deactivate'));
    await app.press(t('accounts.rights.cancel.title'));
    await capture('cashier');
    await app.press(t('accounts.users.deactivate'));
    await capture('deactivate');
    await app.press(t('accounts.users.deactivateConfirm'));
    await app.waitForText(t('accounts.users.activate'));
    if (!isTablet) await goBack();
    await goBack();

    await openLink('registers');
    await app.waitForText(t('accounts.registers.thisDevice'));
    await capture('registers');
    await goBack();
    await openLink('company');
    await capture('company');
    await goBack();
    await openLink('auditLog');
    await app.waitForText(t('accounts.auditLog.actions.rights_changed'));
    await capture('audit-log');
  },

  async failures({ backend, openApp, capture, t }) {
    const app = await openApp();
    await app.selectTab('more');
    await app.stallRequests('/registers');
    await pressRow(app, t('accounts.registers.caption'));
    await capture('registers-loading');
    await app.press(t('common.back'));
    await app.failRequests('/audit-log');
    await pressRow(app, t('accounts.auditLog.caption'));
    await app.waitForText(t('common.loadFailed'));
    await capture('audit-log-error');
    await app.press(t('common.back'));

    backend.gateway.setNetworkState('refused');
    await pressRow(app, t('accounts.users.caption'));
    await pressRow(app, backend.organisation.cashiers.cashier.name);
    await app.press(t('accounts.rights.cancel.title'));
    await app.waitForText(t('accounts.offlineEdit'));
    await capture('cashier-offline');
  },

  async cashier({ openApp, capture }) {
    const app = await openApp({ role: 'cashier' });
    await app.selectTab('more');
    await capture('more-cashier');
  },
};
