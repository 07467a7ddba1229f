import type { printing as source } from '../en/printing';

export const printing: typeof source = {
  title: 'Drucker',
  kinds: { receipt: 'Bondrucker', ticket: 'Ticketdrucker', card: 'Kartendrucker' },
  documentKinds: { receipt: 'Belege', ticket: 'Tickets', card: 'Plastikkarten' },
  documentCounts: {
    receipt_one: '{{count}} Beleg',
    receipt_other: '{{count}} Belege',
    ticket_one: '{{count}} Ticket',
    ticket_other: '{{count}} Tickets',
    card_one: '{{count}} Plastikkarte',
    card_other: '{{count}} Plastikkarten',
  },
  connections: { bluetooth: 'Bluetooth', lan: 'LAN' },
  address: {
    host: 'IP-Adresse',
    hostError: 'Geben Sie eine Adresse wie 192.168.1.50 ein.',
    port: 'Port',
    portError: 'Geben Sie eine Zahl von 1 bis 65535 ein.',
  },
  paperWidths: { columns32: '58 mm', columns42: '80 mm, Epson TM-T88', columns48: '80 mm' },
  health: {
    checking: 'Prüfung',
    ready: 'Bereit',
    paper_low: 'Wenig Papier',
    paper_out: 'Kein Papier',
    cover_open: 'Deckel offen',
    offline: 'Offline',
    device_error: 'Störung',
  },
  faults: {
    unreachable: 'Der Drucker ist offline',
    connection_lost: 'Die Verbindung zum Drucker ist abgebrochen',
    no_response: 'Der Drucker antwortet nicht',
    cover_open: 'Der Deckel des Druckers ist offen',
    paper_out: 'Der Drucker hat kein Papier mehr',
    device_error: 'Der Drucker meldet eine Störung',
    network_permission_denied: 'Kein Zugriff auf das lokale Netzwerk',
    bluetooth_permission_denied: 'Kein Zugriff auf Bluetooth',
    bluetooth_off: 'Bluetooth ist ausgeschaltet',
    bluetooth_unsupported: 'Dieses Gerät hat kein Bluetooth LE',
    incompatible_device: 'Das ist kein unterstützter Drucker',
    no_printer: 'Dafür ist kein Drucker eingerichtet',
    interrupted: 'Der Druck wurde unterbrochen',
    internal_error: 'Der Druck ist fehlgeschlagen',
  },
  remedies: {
    unreachable:
      'Prüfen Sie, ob er eingeschaltet und in Reichweite oder im selben Netzwerk wie dieses Gerät ist.',
    connection_lost: 'Prüfen Sie Strom und Verbindung und versuchen Sie es erneut.',
    no_response:
      'Vielleicht nutzt ihn eine andere Kasse. Sonst schalten Sie ihn aus und wieder ein.',
    cover_open: 'Schließen Sie den Deckel und versuchen Sie es erneut.',
    paper_out: 'Legen Sie eine neue Rolle ein und versuchen Sie es erneut.',
    device_error: 'Prüfen Sie ihn auf Papierstau und schalten Sie ihn aus und wieder ein.',
    network_permission_denied:
      'Foyer braucht ihn, um Drucker im Netzwerk zu erreichen. Öffnen Sie die Einstellungen, wählen Sie Foyer und erlauben Sie „Geräte in der Nähe“.',
    bluetooth_permission_denied:
      'Foyer braucht ihn, um Drucker in der Nähe zu finden. Öffnen Sie die Einstellungen, wählen Sie Foyer und aktivieren Sie Bluetooth.',
    bluetooth_off:
      'Schalten Sie Bluetooth in den Einstellungen dieses Geräts ein und versuchen Sie es erneut.',
    bluetooth_unsupported: 'Verbinden Sie den Drucker stattdessen mit Ihrem Netzwerk.',
    incompatible_device:
      'Wählen Sie ein anderes Gerät. Drucker, die nur Bluetooth Classic haben, verbinden Sie über LAN.',
    no_printer: 'Fügen Sie einen Drucker hinzu oder legen Sie einen als Standard dafür fest.',
    interrupted: 'Foyer wurde während des Drucks beendet.',
    internal_error:
      'Versuchen Sie es erneut. Hilft das nicht, prüfen Sie den freien Speicher dieses Geräts.',
  },
  androidBluetoothRemedy:
    'Foyer braucht ihn, um Drucker in der Nähe zu finden. Öffnen Sie die Einstellungen und erlauben Sie unter „Berechtigungen“ „Geräte in der Nähe“ (bei älterem Android „Standort“).',
  iosLocalNetworkRemedy:
    'Prüfen Sie auch, ob in den Einstellungen „Lokales Netzwerk“ für Foyer aktiviert ist.',
  openSettings: 'Einstellungen öffnen',
  toasts: {
    notPrinted: 'Nicht gedruckt: {{documents}}',
    mayHavePrinted: '{{fault}}. Eines ist vielleicht schon gedruckt.',
    drawerFailed: 'Die Kassenschublade ging nicht auf',
    drawerFailedCaption: 'Öffnen Sie sie mit dem Schlüssel.',
    paperLow: 'Das Papier im Drucker geht zur Neige',
    saved: '{{name}} ist bereit',
    removed: '{{name}} wurde entfernt',
    testPageSent: 'Testseite gesendet',
  },
  list: {
    add: 'Drucker hinzufügen',
    emptyTitle: 'Noch kein Drucker',
    emptyMessage: 'Fügen Sie einen Drucker für Tickets und Belege hinzu. Einer reicht für beides.',
    emptyMessageWithoutRight:
      'Bitten Sie die Kassenleitung, einen Drucker für Tickets und Belege hinzuzufügen.',
    printers: 'An dieser Kasse',
    spare: 'Ersatzgerät',
    drawer: 'Kassenschublade',
    missingDefault: {
      receipt: 'Kein Drucker druckt Belege',
      ticket: 'Kein Drucker druckt Tickets',
    },
    missingDefaultMessage: 'Fügen Sie einen Drucker hinzu oder legen Sie einen als Standard fest.',
  },
  detail: {
    settings: 'Drucker',
    name: 'Name',
    renameTitle: 'Drucker umbenennen',
    connection: 'Verbindung und Papier',
    defaults: 'Standard an dieser Kasse für',
    replaces: 'Bisher auf {{name}}',
    drawer: 'Mit Kassenschublade',
    remove: 'Drucker entfernen',
    withoutRight: 'Die Einstellungen dieses Druckers kann die Kassenleitung ändern.',
    removeTitle: '{{name}} entfernen?',
    removeMessage:
      'Diese Kasse druckt dann nicht mehr darauf. Sie können ihn jederzeit wieder hinzufügen.',
  },
  wizard: {
    title: 'Neuer Drucker',
    stepNames: {
      kind: 'Druckerart',
      connection: 'Verbindung',
      test: 'Testseite',
      defaults: 'Standard',
      drawer: 'Kassenschublade',
    },
    editTitle: 'Drucker ändern',
    save: 'Drucker speichern',
    kind: {
      heading: 'Welche Druckerart?',
      captions: {
        receipt: 'Belege und Kassenschublade. Druckt auch Tickets.',
        ticket: 'Tickets von der Papierrolle',
        card: 'Plastikkarten im Scheckkartenformat',
      },
      note: 'Foyer arbeitet mit ESC/POS-Druckern, etwa Epson-TM-Modellen und kompatiblen Geräten.',
    },
    connection: {
      heading: 'Wie ist er verbunden?',
      hostHint: 'Sie steht auf der Selbsttest-Seite. Halten Sie beim Einschalten „Feed“ gedrückt.',
      portHint: 'Fast alle Drucker nutzen 9100.',
      devices: 'Geräte in der Nähe',
      searching: 'Drucker werden gesucht',
      searchingMessage: 'Schalten Sie den Drucker ein und bleiben Sie in seiner Nähe.',
      searchingMore: 'Die Suche läuft weiter',
      noDevices: 'Kein Drucker gefunden',
      noDevicesMessage:
        'Prüfen Sie, ob er eingeschaltet und mit keinem anderen Gerät verbunden ist. Drucker, die nur Bluetooth Classic haben, verbinden Sie über LAN.',
      searchAgain: 'Erneut suchen',
      useLan: 'Stattdessen LAN nutzen',
      signals: { strong: 'Ganz nah', medium: 'In der Nähe', weak: 'Weit entfernt' },
    },
    test: {
      heading: 'Testseite drucken',
      paperWidth: 'Papierbreite',
      columnCount: '{{count}} Zeichen pro Zeile',
      print: 'Testseite drucken',
      printAgain: 'Noch einmal drucken',
      printed: 'Die Testseite ist gedruckt',
      sent: 'Die Testseite wurde gesendet',
      checkPage:
        'Prüfen Sie, ob der schwarze Balken genau eine Zeile füllt und der QR-Code da ist.',
      noFeedback:
        'Dieser Drucker meldet keinen Status. Foyer erkennt daher nicht, wenn das Papier ausgeht.',
    },
    defaults: { heading: 'Als Standard festlegen?', name: 'Name des Druckers' },
    drawer: {
      heading: 'Ist eine Schublade angeschlossen?',
      yes: 'Ja, an diesem Drucker',
      yesCaption: 'Sie öffnet bei Barzahlung, Einlage, Entnahme und Tagesabschluss.',
      no: 'Keine Schublade',
      noCaption: 'Sie öffnen die Geldkassette von Hand.',
    },
  },
  queue: {
    title: 'Druckaufträge',
    empty: 'Alles ist gedruckt',
    emptyMessage:
      'Tickets und Belege, die nicht gedruckt werden konnten, warten hier, auch nach einem Neustart.',
    pendingCount_one: '{{count}} Dokument wartet',
    pendingCount_other: '{{count}} Dokumente warten',
    printing: 'Druckt',
    mayHavePrinted:
      'Eines davon wurde vielleicht schon gedruckt. Sehen Sie am Drucker nach, bevor Sie wiederholen.',
    retryAll: 'Alle wiederholen',
    retryGroup: '{{label}} wiederholen',
    discard: 'Verwerfen',
    discardAll: 'Alle verwerfen',
    discardGroup: '{{label}} verwerfen',
    discardTitle: '{{documents}} verwerfen?',
    discardMessage:
      'Verkäufe bleiben bezahlt. Ihre Tickets und Belege können Sie unter „Suche“ nachdrucken.',
  },
  errors: {},
};
