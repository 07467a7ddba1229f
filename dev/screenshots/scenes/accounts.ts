import { payCash } from '@/core/checkout/commit-payment';
import { lockRegister } from '@/core/session/cashier-sign-in';
import { signOut } from '@/core/session/sign-out';
import {
  fillCompanyData,
  fillNewPin,
  pressDigits,
  submitLogin,
  submitPin,
} from '@/dev/browser/account-steps';
import type { Scenes } from '@/dev/screenshots/scene';
import { fillCart } from '@/dev/seed/cart';
import { MAX_PIN_ATTEMPTS } from '@/domain/pin';
import { createOrganisation } from '@/server/src/accounts/organisations';
import { addCashbox } from '@/server/src/fiscal/cashboxes';
import { playUnavailableStates, pressText } from '../office-steps';

const NEW_LOGIN = { email: 'kasse@kammerspiele.example', password: 'foyer-development' };
const NEW_ORGANISATION = { name: 'Kammerspiele Leipzig', ...NEW_LOGIN };

export const scenes: Scenes = {
  async checklist({ backend, openApp, capture, t }) {
    const organisationId = await createOrganisation(backend.context, NEW_ORGANISATION);
    const app = await openApp({ role: null });
    await capture('login');
    await submitLogin(app, t, { ...NEW_LOGIN, password: 'wrong' });
    await app.waitForText(t('errors.wrong_login'));
    await capture('login-refused');
    await app.stallRequests('/auth/login');
    await submitLogin(app, t, NEW_LOGIN);
    await capture('login-busy');
    await app.page.unrouteAll();
    await app.page.reload();
    await submitLogin(app, t, NEW_LOGIN);
    await app.waitForText(t('accounts.checklist.title'));
    await capture('checklist-new');

    await app.press(t('accounts.checklist.pin.action'));
    await app.fill(t('accounts.checklist.pin.name'), 'Nora Winter');
    await fillNewPin(app, t, '2580');
    await capture('first-manager');
    await app.press(t('common.save'));

    await app.press(t('accounts.checklist.company.action'));
    await app.press(t('common.save'));
    await capture('company-invalid');
    await fillCompanyData(app, t);
    await app.press(t('common.save'));

    await app.press(t('accounts.checklist.register.action'));
    await app.waitForText(t('accounts.chooseRegister.emptyTitle'));
    await capture('register-empty');
    await app.press(t('accounts.registers.add'));
    await app.press(t('accounts.registers.create'));
    await app.waitForText(t('errors.no_free_cashbox'));
    await capture('register-no-cashbox');
    await addCashbox(backend.context, organisationId, backend.fiscal.createCashbox());
    await app.press(t('accounts.registers.create'));
    await app.waitForText(t('accounts.checklist.skipPrinters'));
    await capture('checklist-printers');

    await app.press(t('accounts.checklist.printers.action'));
    await pressText(app, t('printing.kinds.receipt'));
    await app.fill(t('printing.address.host'), `${backend.printer.host}:${backend.printer.port}`);
    await app.press(t('common.continue'));
    await app.press(t('printing.wizard.test.print'));
    await app.waitForText(t('printing.wizard.test.printed'));
    await app.press(t('common.continue'));
    await app.waitForText(t('printing.wizard.defaults.heading'));
    await app.press(t('common.continue'));
    await app.press(t('printing.wizard.save'));
    await app.waitForText(t('accounts.checklist.doneTitle'));
    await app.getControl(t('common.close')).waitFor({ state: 'hidden' });
    await capture('checklist-done');
  },

  async pin({ backend, openApp, capture, t }) {
    const { cashiers } = backend.organisation;
    const app = await openApp({ prepare: (store) => store.dispatch(lockRegister()) });
    await pressDigits(app, '999');
    await capture('pin');
    await submitPin(app, t, '9');
    await app.waitForText(t('accounts.pin.wrong', { count: MAX_PIN_ATTEMPTS - 1 }));
    await capture('pin-wrong');
    for (let count = MAX_PIN_ATTEMPTS - 2; count > 0; count--) {
      await submitPin(app, t, '9999');
      await app.waitForText(t('accounts.pin.wrong', { count }));
    }
    await submitPin(app, t, '9999');
    await app.waitForText(/4:5\d/);
    await capture('pin-locked');

    backend.gateway.setNetworkState('refused');
    await app.press(cashiers.cashier.name);
    await submitPin(app, t, cashiers.cashier.pin);
    await app.waitForText(t('errors.offline_sign_in_unavailable'));
    await capture('pin-offline');
  },

  async 'signed out'({ backend, openApp, capture, t }) {
    const app = await openApp({
      async prepare(store) {
        await fillCart(store, 2);
        backend.gateway.setNetworkState('refused');
        await store.dispatch(payCash(2500));
        await store.dispatch(signOut(backend.organisation.id));
      },
    });
    await app.waitForText(t('accounts.login.againTitle'));
    await capture('login-signed-out');
  },

  async 'second device'({ backend, openApp, capture, t }) {
    const { login, cashiers, signInDevice } = backend.organisation;
    await createOrganisation(backend.context, NEW_ORGANISATION);
    await signInDevice();
    const app = await openApp({ role: null });
    await submitLogin(app, t, login);
    await app.press(cashiers.manager.name);
    await submitPin(app, t, cashiers.manager.pin);
    await app.waitForText(t('accounts.chooseRegister.question'));
    await capture('choose-register');
    await app.press(/Register 2/);
    await capture('replace-device');
    await app.press(t('common.cancel'));

    await app.press(t('accounts.switchAccount'));
    await app.press(t('accounts.list.add'));
    await capture('add-account');
    await submitLogin(app, t, NEW_LOGIN);
    await app.press(t('accounts.switchAccount'));
    await app.press(`${t('accounts.signOut.confirm')}: ${NEW_ORGANISATION.name}`);
    await capture('sign-out');
    await app.press(t('accounts.signOut.confirm'));
    await app.waitForText(new RegExp(t('accounts.list.signedOut')));
    await capture('account-list');
    await app.press(`${t('common.remove')}: ${NEW_ORGANISATION.name}`);
    await capture('remove-account');
    await app.press(t('common.cancel'));
    await pressText(app, NEW_ORGANISATION.name);
    await capture('login-again');
  },

  async 'register choice'(context) {
    const { backend, openApp, capture, t } = context;
    const { login, cashiers, signInDevice } = backend.organisation;
    await signInDevice();
    const app = await openApp({ role: null });
    await submitLogin(app, t, login);
    const signInCashier = async (): Promise<void> => {
      await app.press(cashiers.cashier.name);
      await submitPin(app, t, cashiers.cashier.pin);
      await app.waitForText(t('accounts.chooseRegister.title'));
    };
    await playUnavailableStates(context, async ({ blockRequests, captureState }) => {
      await blockRequests(app, '/registers');
      await signInCashier();
      await captureState(app, 'choose-register');
      await app.press(t('common.switchCashier', { name: cashiers.cashier.name }));
      await app.page.unrouteAll();
      await app.page.reload();
    });
    await signInCashier();
    await app.waitForText(t('accounts.chooseRegister.managerHint'));
    await capture('choose-register-cashier');
  },
};
