/** Steps of sign-in and set-up that the screenshots and the browser test share. */
import type { OrganiserLogin } from '@/dev/seed/logins';
import type { Translator } from '@/locales';
import type { AppDriver } from './app-driver';

export async function submitLogin(
  app: AppDriver,
  t: Translator,
  login: OrganiserLogin,
): Promise<void> {
  await app.fill(t('accounts.login.email'), login.email);
  await app.fill(t('accounts.login.password'), login.password);
  await app.press(t('accounts.signIn'));
}

export async function pressDigits(app: AppDriver, digits: string): Promise<void> {
  for (const digit of digits) await app.press(digit);
}

export async function submitPin(app: AppDriver, t: Translator, pin: string): Promise<void> {
  await pressDigits(app, pin);
  await app.press(t('accounts.signIn'));
}

export async function fillNewPin(app: AppDriver, t: Translator, pin: string): Promise<void> {
  await app.fill(t('accounts.pinForm.pin'), pin);
  await app.fill(t('accounts.pinForm.repeatedPin'), pin);
}

export async function fillCompanyData(app: AppDriver, t: Translator): Promise<void> {
  await app.fill(t('accounts.company.street'), 'Gottschedstraße 16');
  await app.fill(t('accounts.company.postalCode'), '04109');
  await app.fill(t('accounts.company.city'), 'Leipzig');
  await app.fill(t('accounts.company.taxNumber'), '231/107/04521');
}
