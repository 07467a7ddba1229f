import type { accounting as source } from '../en/accounting';

export const accounting: typeof source = {
  title: 'Buchhaltung',
  caption: 'Konten und Übertragung an DATEV',
  emptyTitle: 'Buchhaltung nicht eingerichtet',
  emptyMessage:
    'Fragen Sie Ihre Steuerberatung nach der DATEV-Beraternummer, der Mandantennummer und dem Kontenrahmen.',
  setUp: 'Buchhaltung einrichten',
  settings: 'Einstellungen',
  edit: 'Angaben und Konten bearbeiten',
  export: 'Buchungen exportieren',
  variant: 'Variante',
  variants: {
    connect: { title: 'DATEV connect', caption: 'Ein Buchungsstapel (EXTF)' },
    online_company: {
      title: 'DATEV Unternehmen online',
      caption: 'Kassenbuch (XML) und Buchungen für Kartenumsätze',
    },
  },
  client: 'Mandant',
  consultantNumber: 'Beraternummer',
  clientNumber: 'Mandantennummer',
  numberRange: 'Geben Sie eine Zahl von {{min}} bis {{max}} ein.',
  fiscalYearStart: 'Wirtschaftsjahr beginnt im',
  chart: 'Kontenrahmen',
  accountsHint: 'Für ein leeres Feld gilt das Standardkonto des {{chart}}.',
  cashAccounts: 'Kassenkonten',
  otherAccounts: 'Weitere Konten',
  accounts: {
    transit: 'Geldtransit',
    cardClearing: 'Verrechnung Kartenzahlung',
    revenue19: 'Erlöse 19 % USt',
    revenue7: 'Erlöse 7 % USt',
    revenueExempt: 'Steuerfreie Erlöse',
    shortage: 'Kassenfehlbetrag',
    surplus: 'Kassenüberschuss',
    privateWithdrawal: 'Privatentnahmen',
    privateDeposit: 'Privateinlagen',
    wages: 'Löhne',
    suspense: 'Durchlaufende Posten',
  },
  endsLink: 'Das Speichern trennt die Verbindung zu DATEV. Sie können sie danach neu herstellen.',
  links: {
    unavailable: {
      title: 'Übertragung nicht verfügbar',
      caption:
        'Ihr Anbieter hat DATEV nicht eingerichtet. Laden Sie die Dateien aus dem Archiv herunter.',
    },
    not_linked: {
      title: 'DATEV ist nicht verbunden',
      caption:
        'Mit Verbindung wird jeder Buchhaltungsexport übertragen. Die Anmeldung öffnet sich im Browser.',
    },
    linked: {
      title: 'DATEV ist verbunden',
      caption: 'Jeder Buchhaltungsexport wird übertragen, kein Abschluss doppelt.',
    },
    expired: {
      title: 'Die DATEV-Verbindung ist abgelaufen',
      caption: 'Verbinden Sie DATEV erneut, damit die Übertragung weitergeht.',
    },
  },
  link: 'DATEV verbinden',
  unlink: 'DATEV trennen',
  unlinkTitle: 'DATEV trennen?',
  unlinkMessage:
    'Es wird nichts mehr übertragen. Exporte landen weiter im Archiv, wo Sie sie herunterladen können.',
  transfers: 'Übertragungen',
  noTransfers: 'Bisher wurde nichts übertragen.',
  closingCount_one: '{{count}} Abschluss',
  closingCount_other: '{{count}} Abschlüsse',
  transferStates: {
    pending: 'Läuft',
    succeeded: 'Übertragen',
    partial: 'Teilweise',
    failed: 'Fehler',
  },
  transferRemedies: {
    partial: 'Bitten Sie Ihre Steuerberatung, den Import in DATEV zu prüfen.',
    failed: 'Der nächste Export dieses Monats versucht es erneut.',
  },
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
