import type { accounts as source } from '../en/accounts';
import { administration } from './administration';

export const accounts: typeof source = {
  ...administration,
  name: 'Name',
  rename: 'Umbenennen',
  signIn: 'Anmelden',
  switchAccount: 'Konto wechseln',
  switchCashier: 'Kassenkraft wechseln',
  offlineEdit: 'Änderungen lassen sich speichern, sobald die Verbindung wieder steht.',
  unsyncedCount_one: '{{count}} Vorgang ist noch nicht übertragen',
  unsyncedCount_other: '{{count}} Vorgänge sind noch nicht übertragen',
  login: {
    title: 'Willkommen bei Foyer',
    subtitle: 'Melden Sie sich mit Ihrem Veranstalterzugang an.',
    againTitle: 'Erneut anmelden',
    againSubtitle: 'Dieses Gerät ist bei {{name}} abgemeldet.',
    email: 'E-Mail',
    password: 'Passwort',
    help: 'Passwort vergessen? Ihr Anbieter hilft.',
  },
  list: {
    title: 'Konto wählen',
    subtitle: 'Auf diesem Gerät verwendete Konten',
    add: 'Konto hinzufügen',
    signedOut: 'Abgemeldet',
    removeTitle: '{{name}} von diesem Gerät entfernen?',
    removeMessage:
      'Verkäufe und Einstellungen bleiben auf dem Server. Sie können das Konto wieder hinzufügen.',
    syncFirst:
      'Melden Sie sich an und warten Sie die Übertragung ab, bevor Sie das Konto entfernen.',
  },
  signOut: {
    title: 'Bei {{name}} abmelden?',
    message: 'Um auf diesem Gerät wieder zu verkaufen, brauchen Sie den Veranstalterzugang.',
    confirm: 'Abmelden',
    unsynced: 'Nichts geht verloren: Nach der nächsten Anmeldung auf diesem Gerät geht es weiter.',
  },
  pin: {
    title: 'Wer verkauft?',
    digitCount_one: 'PIN: {{count}} Ziffer eingegeben',
    digitCount_other: 'PIN: {{count}} Ziffern eingegeben',
    wrong_one: 'Falsche PIN. Noch {{count}} Versuch.',
    wrong_other: 'Falsche PIN. Noch {{count}} Versuche.',
    locked: 'Zu viele Fehlversuche. Weiter in {{time}}.',
    offline: 'Offline. Dieses Gerät prüft Ihre PIN.',
  },
  pinForm: {
    pin: 'PIN',
    repeatedPin: 'PIN wiederholen',
    hint: '4 bis 6 Ziffern',
    invalid: 'Verwenden Sie 4 bis 6 Ziffern.',
    mismatch: 'Die beiden PINs stimmen nicht überein.',
  },
  checklist: {
    title: 'Kasse einrichten',
    doneTitle: 'Bereit zum Verkauf',
    progress: '{{doneCount}} von {{stepCount}} erledigt',
    finish: 'Verkauf starten',
    skipPrinters: 'Drucker später einrichten',
    pin: {
      title: 'Ihre PIN',
      caption: 'Für Ihre Anmeldung',
      action: 'PIN festlegen',
      name: 'Ihr Name',
      message:
        'Sie übernehmen die Kassenleitung mit allen Rechten. Ihr Team legen Sie später unter „Mehr“ an.',
    },
    company: {
      title: 'Firma und Spielstätte',
      caption: 'Anschrift und Steuernummer',
      action: 'Firmendaten eingeben',
    },
    register: {
      title: 'Kasse',
      caption: 'Wo dieses Gerät verkauft',
      action: 'Kasse festlegen',
    },
    printers: {
      title: 'Drucker',
      caption: 'Für Tickets und Belege',
      action: 'Drucker hinzufügen',
    },
  },
  chooseRegister: {
    title: 'Kasse wählen',
    question: 'Wo verkauft dieses Gerät?',
    free: 'Frei',
    inUse: 'Belegt durch {{deviceName}}',
    replaceHint:
      'Ein Gerät ist verloren oder defekt? Wählen Sie seine Kasse, um es durch dieses zu ersetzen.',
    managerHint: 'Nur die Kassenleitung kann das Gerät einer belegten Kasse ersetzen.',
    emptyTitle: 'Noch keine Kasse',
    emptyMessage: 'Legen Sie Ihre erste Kasse an. Dieses Gerät verkauft dann an ihr.',
    askManager: 'Bitten Sie die Kassenleitung, sich anzumelden und eine anzulegen.',
  },
  errors: {
    wrong_login: 'E-Mail oder Passwort ist falsch.',
    too_many_logins: 'Zu viele Fehlversuche. Versuchen Sie es in {{minuteCount}} Min. erneut.',
    wrong_pin: 'Falsche PIN.',
    pin_locked: 'Zu viele Fehlversuche. Warten Sie bis zu 5 Minuten.',
    cashier_deactivated: 'Diese Kassenkraft ist deaktiviert. Wenden Sie sich an die Kassenleitung.',
    foreign_origin:
      'Das stammt von einem ersetzten Gerät oder einer anderen Kassenkraft. Die Kassenleitung kann es buchen.',
    manager_exists: 'Die Kassenleitung ist bereits eingerichtet. Melden Sie sich mit deren PIN an.',
    last_manager:
      'Die letzte Kassenleitung kann nicht entfernt werden. Ernennen Sie zuerst eine weitere.',
    name_taken: 'Der Name „{{name}}“ ist schon vergeben. Wählen Sie einen anderen.',
    company_data_missing: 'Geben Sie zuerst die Firmendaten ein.',
    closing_required:
      'Machen Sie zuerst an allen Kassen den Tagesabschluss. Das ist vor einer Änderung der Firmendaten vorgeschrieben.',
    register_taken: 'Ein anderes Gerät hat diese Kasse gerade belegt. Wählen Sie eine andere.',
    device_already_bound: 'Dieses Gerät verkauft bereits an einer anderen Kasse.',
    register_not_bound: 'Dieses Gerät hat keine Kasse. Wählen Sie zuerst eine aus.',
    cashier_signed_out: 'Die Anmeldung der Kassenkraft auf diesem Gerät wurde widerrufen.',
    offline_sign_in_unavailable: 'Offline. Die erste Anmeldung geht nur online.',
  },
};
