/** German in both languages, because its compound words are the hardest to wrap. */
export const LONG_NAMES = {
  eventTitle:
    'Silvestergalakonzert des Gewandhausjugendsinfonieorchesters mit anschließendem Höhenfeuerwerk',
  venue: 'Mehrzweckveranstaltungshalle am Völkerschlachtdenkmal, Eingang Südost',
  pass: 'Familienjahreskarte mit Sonderausstellungszuschlag und Garderobenpauschale',
  companion: 'Schwerbehindertenbegleitperson',
  holder: 'Prof. Dr. Maximiliane-Friederike Freifrau von Hohenlohe-Schillingsfürst',
  holderEmail: 'maximiliane-friederike.hohenlohe-schillingsfuerst@musikhochschule.example',
  zone: 'Erster Rang Seitenloge links mit Sichteinschränkung',
};
