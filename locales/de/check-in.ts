import type { checkIn as source } from '../en/check-in';

export const checkIn: typeof source = {
  title: 'Einlass',
  subtitle: 'Veranstaltung wählen',
  upcoming: 'Demnächst',
  timeSlots: 'Zeitfenster',
  noEvents: {
    title: 'Keine Veranstaltungen',
    message: 'Veranstaltungen erscheinen hier, sobald sie im Onlineshop angelegt sind.',
  },
  offline: {
    title: 'Offline können Tickets nicht geprüft werden',
    message: 'Sobald die Verbindung wieder steht, geht es weiter.',
  },
  currentSlots: 'Aktuell',
  admitted: 'Eingelassen',
  admittedToday: 'Heute eingelassen',
  ofTickets_one: 'von {{total}} Ticket',
  ofTickets_other: 'von {{total}} Tickets',
  countFailed: 'Die Anzahl konnte nicht geladen werden.',
  checking: 'Wird geprüft …',
  manual: {
    open: 'Code eingeben',
    title: 'Ticketcode eingeben',
    label: 'Ticketcode',
    hint: 'Er steht unter dem QR-Code. Die ersten {{count}} Zeichen genügen.',
    tooShort: 'Geben Sie mindestens {{count}} Zeichen ein.',
    submit: 'Ticket prüfen',
  },
  outcomes: {
    valid: { title: 'Gültig', message: 'Bitte eintreten.' },
    already_scanned: { title: 'Bereits gescannt', message: 'Erster Scan: {{time}}' },
    cancelled: { title: 'Storniert', message: 'Dieses Ticket ist nicht mehr gültig.' },
    unpaid: { title: 'Nicht bezahlt', message: 'Die Onlinebestellung ist noch nicht bezahlt.' },
    blocked: { title: 'Gesperrt', message: 'Dieses Ticket ist im Onlineshop gesperrt.' },
    wrong_event: {
      title: 'Falsche Veranstaltung',
      message: 'Dieses Ticket gilt für eine andere Veranstaltung.',
    },
    wrong_slot: { title: 'Falsches Zeitfenster', message: 'Gebucht für: {{time}}' },
    refused: { title: 'Hier nicht gültig', message: 'Eine Einlassregel des Onlineshops greift.' },
    unknown: {
      title: 'Ticket unbekannt',
      message:
        'Zu diesem Code gibt es kein Ticket. Offline verkaufte sind erst nach der Übertragung bekannt.',
    },
  },
  otherTime: 'eine andere Zeit',
  failed: 'Nicht geprüft',
  order: 'Bestellung {{orderNumber}}',
  next: 'Nächstes Ticket',
  admitAnyway: 'Trotzdem einlassen',
  scanner: {
    hint: 'QR-Code in den Rahmen halten',
    torchOn: 'Licht einschalten',
    torchOff: 'Licht ausschalten',
    switchCamera: 'Kamera wechseln',
    permissionTitle: 'Mit der Kamera scannen',
    permissionMessage:
      'Foyer braucht die Kamera, um Tickets zu lesen. Ein Handscanner geht auch ohne.',
    allow: 'Kamera erlauben',
    deniedTitle: 'Kein Zugriff auf die Kamera',
    deniedMessage: 'Erlauben Sie ihn in den Einstellungen oder nutzen Sie einen Handscanner.',
    openSettings: 'Einstellungen öffnen',
    failedTitle: 'Die Kamera ist nicht verfügbar',
    failedMessage: 'Versuchen Sie es erneut oder nutzen Sie einen Handscanner.',
  },
  errors: {
    ticket_not_synced:
      'Auf diesem Gerät als Bestellung {{orderNumber}} bezahlt, aber noch nicht übertragen. Der Einlass ist nicht erfasst.',
  },
};
