import type { seats as source } from '../en/seats';

export const seats: typeof source = {
  wording: { row: 'Reihe %s', seat: 'Platz %s' },
  plan: {
    title: 'Saalplan',
    mapLabel: 'Saalplan. Mit einem Screenreader wählen Sie Plätze über „Als Liste anzeigen“.',
    allCategories: 'Alle',
    showList: 'Als Liste anzeigen',
    showMap: 'Als Plan anzeigen',
    zoomIn: 'Vergrößern',
    zoomOut: 'Verkleinern',
    freeCount_one: '{{count, number}} Platz frei',
    freeCount_other: '{{count, number}} Plätze frei',
    loadFailed: 'Der Saalplan konnte nicht geladen werden',
    emptyTitle: 'Dieser Saalplan hat keine Plätze',
    emptyMessage: 'Legen Sie die Plätze im Onlineshop an. Sie erscheinen dann von selbst hier.',
    offlineTitle: 'Plätze brauchen eine Verbindung',
    offlineMessage: 'Sobald Foyer wieder online ist, können Sie Plätze wählen.',
    staleTitle: 'Der Saalplan ist eventuell nicht aktuell',
    staleMessage: 'Jeder Platz wird beim Antippen trotzdem im Onlineshop geprüft.',
  },
  states: {
    free: 'Frei',
    inCart: 'Gewählt',
    held: 'Reserviert',
    sold: 'Verkauft',
    blocked: 'Gesperrt',
  },
  unavailable: {
    held: '{{seat}} ist bereits reserviert.',
    sold: '{{seat}} ist verkauft.',
    blocked: '{{seat}} ist gesperrt.',
    notOnSale: '{{seat}} ist nicht im Verkauf.',
  },
  list: {
    emptyTitle: 'Keine freien Plätze',
    emptyMessage: 'Versuchen Sie eine andere Kategorie oder einen anderen Termin.',
  },
  best: {
    title: 'Bestplatz',
    message: 'Wie viele Plätze nebeneinander?',
    count_one: '{{count}} Platz',
    count_other: '{{count}} Plätze',
    fewer: 'Weniger Plätze',
    more: 'Mehr Plätze',
    hold_one: '{{count}} Platz reservieren',
    hold_other: '{{count}} Plätze reservieren',
    noneTitle_one: 'Kein Platz ist frei',
    noneTitle_other: 'Keine {{count}} Plätze nebeneinander',
    noneMessage: 'Versuchen Sie weniger Plätze oder eine andere Kategorie.',
  },
  price: { title: 'Preis wählen', change: 'Preis für {{seat}} ändern, zurzeit {{price}}' },
  hold: {
    pending: 'Wird reserviert …',
    countdown: 'Noch {{time}} reserviert',
    reserved: 'Für die Zahlung reserviert',
  },
  notice: {
    takenTitle: 'Platz vergeben',
    takenMessage_one:
      'Jemand anderes war schneller. Es wurde nichts berechnet, der übrige Warenkorb bleibt erhalten. Bitte wählen Sie einen anderen Platz.',
    takenMessage_other:
      'Jemand anderes war schneller. Es wurde nichts berechnet, der übrige Warenkorb bleibt erhalten. Bitte wählen Sie andere Plätze.',
    expiredTitle: 'Reservierung abgelaufen',
    expiredMessage_one: 'Dieser Platz ist nach 10 Minuten wieder frei und nicht mehr im Warenkorb.',
    expiredMessage_other:
      'Diese Plätze sind nach 10 Minuten wieder frei und nicht mehr im Warenkorb.',
    failedTitle_one: 'Platz nicht reserviert',
    failedTitle_other: 'Plätze nicht reserviert',
    dismiss: 'OK',
  },
  personalise: {
    title: 'Personalisieren',
    ticketCount_one: '{{count}} Ticket',
    ticketCount_other: '{{count}} Tickets',
    ticket: 'Ticket {{number}}',
    allTickets: 'Alle Tickets',
    sameForAll: 'Für alle gleich',
    sameForAllCaption: 'Ein Name und eine E-Mail-Adresse für alle Tickets',
    name: 'Name',
    optionalName: 'Name (optional)',
    email: 'E-Mail (optional)',
    nameRequired: 'Name erforderlich',
    nameMissing: 'Dieses Ticket braucht einen Namen.',
    noticeTitle: 'Bitte weisen Sie darauf hin',
    notice:
      '{{organisation}} speichert Name und E-Mail-Adresse nur zu dieser Bestellung, auch im Onlineshop, um die Tickets auszustellen, am Einlass zu prüfen und die Bestellung wiederzufinden. Auskunft und Löschung sind jederzeit möglich.',
    emptyTitle: 'Der Warenkorb ist leer',
    emptyMessage: 'Fügen Sie zuerst Tickets hinzu und geben Sie dann die Namen ein.',
  },
  errors: {
    seat_taken: 'Platz vergeben. Bitte wählen Sie einen anderen Platz.',
    seat_category_sold_out: 'Diese Preiskategorie ist ausverkauft. Bitte wählen Sie eine andere.',
    seat_not_on_sale:
      'Dieser Platz ist zu diesem Preis nicht im Verkauf. Bitte wählen Sie einen anderen.',
    seat_plan_changed:
      'Der Saalplan wurde im Onlineshop geändert. Bitte wählen Sie die Plätze erneut.',
    seat_plan_unusable:
      'Der Saalplan im Onlineshop ist fehlerhaft. Bitten Sie die Kassenleitung, ihn dort zu korrigieren.',
    seat_hold_unavailable:
      'Der Onlineshop antwortet nicht, deshalb lässt sich kein Platz reservieren. Versuchen Sie es gleich noch einmal.',
  },
};
