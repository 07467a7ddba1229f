import type { card as source } from '../en/card';

export const card: typeof source = {
  receiptLabel: 'Kartenterminal',
  title: { payment: 'Karte', refund: 'Erstattung auf Karte' },
  prompts: {
    connecting: 'Verbindung zum Terminal',
    present_card: 'Bitte Karte vorhalten',
    see_pin_pad: 'Bitte Anzeige am Terminal beachten',
    wrong_pin: 'PIN falsch. Bitte erneut eingeben',
    wait: 'Bitte warten',
    remove_card: 'Bitte Karte entnehmen',
    reversing: 'Das Terminal storniert',
    cancelling: 'Abbruch wird angefragt',
  },
  refund: '{{amount}} auf die Karte erstatten',
  refundNeedsTerminal:
    'Koppeln Sie eines in den Einstellungen, oder lassen Sie die Kassenleitung die Erstattung erfassen.',
  waitingAt: 'Terminal an {{registerName}} · seit {{duration}}',
  cancel: { payment: 'Zahlung abbrechen', refund: 'Erstattung abbrechen' },
  approved: { payment: 'Zahlung erfolgt', refund: 'Auf die Karte erstattet' },
  declined: { payment: 'Kartenzahlung fehlgeschlagen', refund: 'Erstattung fehlgeschlagen' },
  cancelled: { payment: 'Kartenzahlung abgebrochen', refund: 'Erstattung abgebrochen' },
  nextStep: {
    payment: 'Es wurde nichts abgebucht. Erneut versuchen oder bar kassieren.',
    refund: 'Es wurde nichts ausgezahlt. Die Erstattung bleibt offen.',
    alreadyReversed:
      'Erstatten Sie nicht erneut. Die Kassenleitung prüft das Journal und erfasst die Erstattung.',
  },
  reasons: {
    declined_by_bank: 'Die Bank hat die Karte abgelehnt.',
    card_expired: 'Die Karte ist abgelaufen.',
    card_unreadable: 'Die Karte ist nicht lesbar.',
    cancelled: 'Der Vorgang wurde abgebrochen oder hat zu lange gedauert.',
    no_bank_connection: 'Das Terminal erreicht die Bank nicht.',
    end_of_day_due:
      'Das Terminal braucht erst einen Kassenschnitt. Starten Sie ihn in den Einstellungen.',
    already_reversed: 'Das Terminal hat diese Zahlung bereits storniert.',
    not_reversible: 'Das Terminal kann diese Zahlung nicht mehr stornieren.',
    interrupted: 'Die Verbindung zum Terminal wurde unterbrochen.',
    terminal_busy: 'Das Terminal ist beschäftigt.',
    terminal_error: 'Das Terminal hat abgelehnt. Prüfen Sie seine Anzeige und sein Passwort.',
    terminal_unreachable:
      'Das Terminal ist nicht erreichbar. Ist es eingeschaltet und in diesem Netzwerk?',
    wrong_terminal:
      'Unter dieser Adresse antwortet ein anderes Terminal. Koppeln Sie es in den Einstellungen neu.',
    storage_failed: 'Der Speicher dieses Geräts ist voll.',
  },
  unknown: {
    checking: 'Nachfrage beim Terminal',
    undecidable: 'Das Terminal gibt keine Auskunft',
    unrecorded: 'Ergebnis wird gespeichert',
    checkingHint: {
      payment:
        'Das Terminal hat nicht rechtzeitig geantwortet, die Karte wurde eventuell belastet. Kassieren Sie nicht erneut. Lassen Sie das Terminal eingeschaltet und unbenutzt.',
      refund:
        'Das Terminal hat nicht rechtzeitig geantwortet, eventuell wurde bereits erstattet. Erstatten Sie nicht erneut. Lassen Sie das Terminal eingeschaltet und unbenutzt.',
    },
    undecidableHint:
      'Die Kassenleitung muss im Journal des Terminals nachsehen und das Ergebnis erfassen.',
    unrecordedHint:
      'Das Ergebnis ist bekannt, ließ sich aber nicht speichern. Geben Sie Speicher auf diesem Gerät frei.',
    bannerHint: {
      payment: 'Die Zahlung ist gesperrt, bis das Ergebnis feststeht.',
      refund: 'Das Terminal ist gesperrt, bis das Ergebnis einer Erstattung feststeht.',
    },
    reversalHint: 'Das Terminal muss diese Zahlung stornieren. Bitte die Karte erneut vorhalten.',
    otherAccount:
      'Der Vorgang gehört zu {{name}}. Nur die dortige Kassenleitung kann ihn erfassen.',
    blocksRemoval: 'Eine Kartenzahlung oder Erstattung hat noch kein Ergebnis',
    blocksRemovalHint: 'Melden Sie sich an und klären Sie das, bevor Sie das Konto entfernen.',
    details: 'Details',
    askAgain: 'Terminal erneut fragen',
    record: 'Ergebnis erfassen',
    backToCart: 'Zurück zum Warenkorb',
  },
  finding: {
    title: 'Was steht im Journal?',
    message: 'Suchen Sie im Journal des Terminals nach {{amount}} gegen {{time}} Uhr.',
    debit: 'Gebucht · Debitkarte',
    credit: 'Gebucht · Kreditkarte',
    none: 'Nicht gebucht',
    reason: 'Notiz für das Protokoll',
    reasonHint: 'Zum Beispiel die Belegnummer des Terminals',
  },
  email: {
    printsNext: 'Die Tickets werden nach der Antwort gedruckt.',
    action: 'Beleg per E-Mail',
    prompt: 'Beleg per E-Mail senden?',
    notice: 'Die Adresse wird nur für diesen Beleg verwendet und danach gelöscht.',
    address: 'E-Mail-Adresse',
    send: 'Senden',
    skip: 'Nein, danke',
    queued: 'Der Beleg ist unterwegs',
    queuedOffline: 'Der Beleg wird gesendet, sobald diese Kasse online ist',
  },
  mail: {
    subject: 'Ihr Beleg {{orderNumber}} von {{senderName}}',
    title: 'Ihr Beleg',
    introduction:
      'Vielen Dank für Ihren Einkauf. Den vollständigen Beleg finden Sie als PDF im Anhang.',
    order: 'Bestellung',
    date: 'Datum',
    event: 'Veranstaltung',
    tickets: 'Tickets',
    total: 'Summe',
    privacy: 'Wir haben Ihre Adresse nur für diesen Beleg verwendet.',
    fileName: 'Beleg',
  },
  settings: {
    title: 'Kartenterminal',
    notPaired: 'Nicht gekoppelt',
    terminalName: 'Terminal {{terminalId}}',
    emptyTitle: 'Kein Terminal gekoppelt',
    emptyMessage:
      'Koppeln Sie ein ZVT-Terminal in diesem Netzwerk, um Beträge direkt zu übergeben. „Extern“ erfasst Karten auch ohne Kopplung.',
    pair: 'Terminal koppeln',
    pairSubmit: 'Testen und koppeln',
    addressHint: 'Steht im Netzwerkmenü des Terminals',
    portHint: 'Meist {{port}}',
    password: 'Terminal-Passwort',
    passwordHint: 'Sechs Ziffern, oft 000000',
    passwordInvalid: 'Geben Sie die sechs Ziffern ein.',
    paired: 'Das Terminal ist gekoppelt',
    test: 'Verbindung testen',
    testFailed: 'Verbindungstest fehlgeschlagen',
    testDone: 'Das Terminal antwortet',
    endOfDay: 'Kassenschnitt ausführen',
    endOfDayHint: 'Der Tagesabschluss erledigt das von selbst',
    endOfDayFailed: 'Kassenschnitt fehlgeschlagen',
    endOfDayDone: 'Das Terminal hat seine Zahlungen eingereicht',
    change: 'Adresse oder Passwort ändern',
    unpair: 'Entkoppeln',
    unpairTitle: 'Terminal entkoppeln?',
    unpairMessage: 'Diese Kasse kann Karten dann nur noch als „Extern“ erfassen.',
    afterPayment: 'Nach einer Kartenzahlung',
    emailPrompt: 'Beleg per E-Mail anbieten',
    emailPromptHint: 'Fragt nach der Zahlung nach der Adresse',
  },
  errors: {
    terminal_taken:
      'Dieses Terminal ist mit einer anderen Kasse gekoppelt. Entkoppeln Sie es zuerst dort.',
  },
};
