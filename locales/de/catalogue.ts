import type { catalogue as source } from '../en/catalogue';

export const catalogue: typeof source = {
  unsellableReasons: {
    not_live: 'Die Veranstaltung ist im Onlineshop nicht freigeschaltet.',
    test_mode: 'Die Veranstaltung ist im Testmodus.',
    currency: 'Die Währung ist nicht Euro.',
    sales_channel: 'Nicht für den Verkaufskanal der Kasse freigegeben.',
    vat_rate: 'Der Steuersatz ist weder 19 % noch 7 % noch steuerfrei.',
    price: 'Der Preis ist negativ oder zu hoch.',
    free_price: 'Der Preis ist frei wählbar.',
    voucher: 'Nur mit Gutschein erhältlich.',
    add_on: 'Ist ein Zusatzprodukt oder erfordert eines.',
    bundle: 'Wird als Teil eines Pakets verkauft.',
    approval: 'Bestellungen müssen freigegeben werden.',
    membership: 'Nur mit Mitgliedschaft erhältlich.',
    gift_card: 'Stellt einen Wertgutschein aus.',
    sale_period: 'Der Verkauf hat noch nicht begonnen oder ist beendet.',
    no_quota: 'Hat im Onlineshop kein Kontingent.',
    seating_plan: 'Der Saalplan hat mehr als 50.000 Plätze.',
  },
  orderLimits: {
    below_minimum: {
      title: 'Zu wenige Tickets',
      message:
        '„{{name}}“ gibt es erst ab {{limitCount}} Tickets pro Verkauf. Fügen Sie weitere hinzu oder wählen Sie ein anderes Ticket.',
    },
    above_maximum: {
      title: 'Zu viele Tickets',
      message: '„{{name}}“ ist auf {{limitCount}} pro Verkauf begrenzt. Entfernen Sie die übrigen.',
    },
  },
  syncErrors: {
    unreachable: 'Der Onlineshop antwortet nicht. Foyer versucht es weiter.',
    busy: 'Der Onlineshop ist ausgelastet. Foyer versucht es gleich erneut.',
    unauthorized:
      'Der Onlineshop verweigert den Zugriff. Bitte lassen Sie die Verbindung von Ihrem Anbieter prüfen.',
    failed:
      'Die Daten des Onlineshops konnten nicht gelesen werden. Wenden Sie sich an Ihren Anbieter, wenn das anhält.',
  },
  errors: {},
};
