import type { accounting as source } from '../en/accounting';

export const accounting: typeof source = {
  callback: {
    linked: {
      title: 'DATEV ist verbunden',
      message: 'Sie können diese Seite schließen und zu Foyer zurückkehren.',
    },
    expired: {
      title: 'Diese Anmeldung ist abgelaufen',
      message: 'Kehren Sie zu Foyer zurück und verbinden Sie DATEV erneut.',
    },
    refused: {
      title: 'DATEV wurde nicht verbunden',
      message:
        'DATEV hat den Zugriff nicht erteilt. Prüfen Sie Berater- und Mandantennummer in Foyer und versuchen Sie es erneut.',
    },
    service_missing: {
      title: 'DATEV wurde nicht verbunden',
      message:
        'Für diesen Mandanten ist der Datenservice noch nicht bestellt. Bitten Sie Ihre Steuerberatung darum.',
    },
  },
  errors: {
    accounting_not_configured:
      'Tragen Sie zuerst unter Buchhaltung die Berater- und Mandantennummer ein.',
    datev_unavailable:
      'Die Übertragung an DATEV ist auf diesem Server nicht eingerichtet. Fragen Sie Ihren Anbieter oder laden Sie die Datei herunter.',
  },
};
