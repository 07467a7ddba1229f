function listPairs(label: string, pairCount: number): string[] {
  return Array.from({ length: pairCount }, (_, index) => [
    `${label} - Art ${index + 1}`,
    `${label} - Inhalt ${index + 1}`,
  ]).flat();
}

function splitTitles(titles: string): string[] {
  return titles.split(/;\s*/);
}

/** The 125 columns of a Buchungsstapel in format version 13. DATEV reads them by position. */
export const EXTF_COLUMNS = [
  ...splitTitles(`Umsatz (ohne Soll/Haben-Kz); Soll/Haben-Kennzeichen; WKZ Umsatz; Kurs; Basis-Umsatz;
    WKZ Basis-Umsatz; Konto; Gegenkonto (ohne BU-Schlüssel); BU-Schlüssel; Belegdatum; Belegfeld 1;
    Belegfeld 2; Skonto; Buchungstext; Postensperre; Diverse Adressnummer; Geschäftspartnerbank;
    Sachverhalt; Zinssperre; Beleglink`),
  ...listPairs('Beleginfo', 8),
  ...splitTitles(`KOST1 - Kostenstelle; KOST2 - Kostenstelle; Kost-Menge; EU-Land u. UStID;
    EU-Steuersatz; Abw. Versteuerungsart; Sachverhalt L+L; Funktionsergänzung L+L;
    BU 49 Hauptfunktionstyp; BU 49 Hauptfunktionsnummer; BU 49 Funktionsergänzung`),
  ...listPairs('Zusatzinformation', 20),
  ...splitTitles(`Stück; Gewicht; Zahlweise; Forderungsart; Veranlagungsjahr; Zugeordnete Fälligkeit;
    Skontotyp; Auftragsnummer; Buchungstyp; USt-Schlüssel (Anzahlungen); EU-Land (Anzahlungen);
    Sachverhalt L+L (Anzahlungen); EU-Steuersatz (Anzahlungen); Erlöskonto (Anzahlungen);
    Herkunft-Kz; Buchungs GUID; KOST-Datum; SEPA-Mandatsreferenz; Skontosperre; Gesellschaftername;
    Beteiligtennummer; Identifikationsnummer; Zeichnernummer; Postensperre bis;
    Bezeichnung SoBil-Sachverhalt; Kennzeichen SoBil-Buchung; Festschreibung; Leistungsdatum;
    Datum Zuord. Steuerperiode; Fälligkeit; Generalumkehr (GU); Steuersatz; Land;
    Abrechnungsreferenz; BVV-Position; EU-Land u. UStID (Ursprung); EU-Steuersatz (Ursprung);
    Abw. Skontokonto`),
];
