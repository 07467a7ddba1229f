import type { advisor as source } from '../en/advisor';

export const advisor: typeof source = {
  title: 'Steuerberatung',
  caption: 'Lesezugriff per Link',
  invite: 'Steuerberatung einladen',
  emptyTitle: 'Noch niemand hat Zugriff',
  emptyMessage:
    'Senden Sie Ihrer Steuerberatung einen Link zu Archiv, Abschlüssen und Kassenbuch. Er erlaubt nur das Lesen und zeigt keine Käuferdaten.',
  form: {
    message: 'Wir senden per E-Mail einen Link zu Archiv, Abschlüssen und Kassenbuch.',
    email: 'E-Mail-Adresse',
    validity: 'Gültig für',
    dayCount: '{{dayCount}} Tage',
    submit: 'Link senden',
    created: 'Der Link ist auf dem Weg zu {{email}}',
  },
  states: { active: 'Aktiv', expired: 'Abgelaufen', revoked: 'Widerrufen' },
  endDates: { active: 'Gültig bis', expired: 'Abgelaufen am', revoked: 'Widerrufen am' },
  mailStates: {
    pending: 'E-Mail wird gesendet',
    sent: 'E-Mail gesendet',
    failed: 'Die E-Mail war nicht zustellbar. Teilen Sie stattdessen den Link.',
  },
  lastAccess: 'Zuletzt am {{date}}',
  share: 'Link teilen',
  revoke: 'Widerrufen',
  revokeTitle: 'Zugriff widerrufen?',
  revokeMessage:
    'Der Link für {{email}} wird sofort ungültig. Bereits heruntergeladene Dateien bleiben beim Empfänger.',
  revokeConfirm: 'Zugriff widerrufen',
  log: {
    title: 'Zugriffsprotokoll',
    emptyTitle: 'Noch nicht geöffnet',
    emptyMessage: 'Hier erscheint jeder Seitenaufruf und jeder Download.',
    resources: {
      archive: 'Archiv',
      closings: 'Abschlüsse',
      cash_book: 'Kassenbuch',
      download: 'Download',
    },
    outcomes: {
      not_found: 'Nicht gefunden',
      expired: 'Abgewiesen: Link abgelaufen',
      revoked: 'Abgewiesen: Link widerrufen',
    },
  },
  mail: {
    subject: 'Ihr Zugang zum Kassenarchiv von {{name}}',
    title: 'Ihr Zugang zum Kassenarchiv',
    introduction:
      '{{name}} hat Ihnen Lesezugriff auf Archiv, Abschlüsse und Kassenbuch erteilt. Sie brauchen dafür kein Konto.',
    validUntil: 'Gültig bis',
    open: 'Archiv öffnen',
    warning: 'Wer diesen Link hat, kann das Archiv lesen. Bitte leiten Sie ihn nicht weiter.',
  },
  page: {
    validity: 'Lesezugriff · gültig bis {{date}}',
    logNotice: 'Jeder Zugriff wird mit Zeitpunkt und IP-Adresse protokolliert.',
    archiveDescription: 'Unveränderbare Exporte, jeweils mit SHA-256-Prüfsumme.',
    closings: 'Abschlüsse',
    closingsDescription: 'Die Tagesabschlüsse aller Kassen, die neuesten zuerst.',
    noFiles: 'Für diesen Zeitraum gibt es keine Dateien.',
    noClosings: 'In diesem Zeitraum wurde kein Tag abgeschlossen.',
    filter: 'Filtern',
    previous: 'Zurück',
    next: 'Weiter',
    page: 'Seite {{page}}',
    paymentMethod: 'Zahlungsart',
    vatRate: 'Satz',
    net: 'Netto',
    gross: 'Brutto',
    entry: 'Buchung',
    receipt: 'Beleg',
    balance: 'Bestand',
  },
  notices: {
    expired: {
      title: 'Dieser Link ist abgelaufen',
      message: 'Bitten Sie Ihren Mandanten um einen neuen Link.',
    },
    revoked: {
      title: 'Dieser Link wurde widerrufen',
      message:
        'Wenn Sie weiterhin Zugriff brauchen, bitten Sie Ihren Mandanten um einen neuen Link.',
    },
    unknown: {
      title: 'Dieser Link ist ungültig',
      message:
        'Prüfen Sie, ob er vollständig kopiert ist, oder bitten Sie Ihren Mandanten um einen neuen.',
    },
    not_found: {
      title: 'Diese Seite gibt es nicht',
      message: 'Gehen Sie zurück, oder öffnen Sie den Link aus Ihrer E-Mail erneut.',
    },
  },
  errors: {
    grant_expiry_invalid: 'Der Link muss innerhalb der nächsten {{maxDayCount}} Tage ablaufen.',
  },
};
