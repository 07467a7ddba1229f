import { CLOSING_KEY, defineCode, defineNumber, defineText } from './columns';

/** The master data and totals of a closing, by file name. */
export const CLOSING_TABLES = {
  cashpointclosing: {
    name: 'Stamm_Abschluss',
    columns: {
      ...CLOSING_KEY,
      Z_BUCHUNGSTAG: defineCode(25),
      TAXONOMIE_VERSION: defineCode(10),
      Z_START_ID: defineCode(40),
      Z_ENDE_ID: defineCode(40),
      NAME: defineText(60),
      STRASSE: defineText(60),
      PLZ: defineCode(10),
      ORT: defineText(62),
      LAND: defineCode(3),
      STNR: defineText(20),
      USTID: defineCode(15),
      Z_SE_ZAHLUNGEN: defineNumber(2),
      Z_SE_BARZAHLUNGEN: defineNumber(2),
    },
  },
  location: {
    name: 'Stamm_Orte',
    columns: {
      ...CLOSING_KEY,
      LOC_NAME: defineText(60),
      LOC_STRASSE: defineText(60),
      LOC_PLZ: defineCode(10),
      LOC_ORT: defineText(62),
      LOC_LAND: defineCode(3),
      LOC_USTID: defineCode(15),
    },
  },
  cashregister: {
    name: 'Stamm_Kassen',
    columns: {
      ...CLOSING_KEY,
      KASSE_BRAND: defineCode(50),
      KASSE_MODELL: defineCode(50),
      KASSE_SERIENNR: defineCode(70),
      KASSE_SW_BRAND: defineCode(50),
      KASSE_SW_VERSION: defineCode(50),
      KASSE_BASISWAEH_CODE: defineCode(3),
      KEINE_UST_ZUORDNUNG: defineCode(1),
    },
  },
  slaves: {
    name: 'Stamm_Terminals',
    columns: {
      ...CLOSING_KEY,
      TERMINAL_ID: defineCode(50),
      TERMINAL_BRAND: defineCode(50),
      TERMINAL_MODELL: defineCode(50),
      TERMINAL_SERIENNR: defineCode(70),
      TERMINAL_SW_BRAND: defineCode(50),
      TERMINAL_SW_VERSION: defineCode(50),
    },
  },
  pa: {
    name: 'Stamm_Agenturen',
    columns: {
      ...CLOSING_KEY,
      AGENTUR_ID: defineNumber(),
      AGENTUR_NAME: defineCode(60),
      AGENTUR_STRASSE: defineCode(60),
      AGENTUR_PLZ: defineCode(10),
      AGENTUR_ORT: defineCode(62),
      AGENTUR_LAND: defineCode(3),
      AGENTUR_STNR: defineCode(20),
      AGENTUR_USTID: defineCode(15),
    },
  },
  tse: {
    name: 'Stamm_TSE',
    columns: {
      ...CLOSING_KEY,
      TSE_ID: defineNumber(),
      TSE_SERIAL: defineCode(68),
      TSE_SIG_ALGO: defineCode(21),
      TSE_ZEITFORMAT: defineCode(31),
      TSE_PD_ENCODING: defineCode(5),
      TSE_PUBLIC_KEY: defineCode(512),
      TSE_ZERTIFIKAT_I: defineCode(1000),
      TSE_ZERTIFIKAT_II: defineCode(1000),
    },
  },
  vat: {
    name: 'Stamm_USt',
    columns: {
      ...CLOSING_KEY,
      UST_SCHLUESSEL: defineNumber(),
      UST_SATZ: defineNumber(2),
      UST_BESCHR: defineCode(55),
    },
  },
  businesscases: {
    name: 'Z_GV_Typ',
    columns: {
      ...CLOSING_KEY,
      GV_TYP: defineCode(30),
      GV_NAME: defineCode(40),
      AGENTUR_ID: defineNumber(),
      UST_SCHLUESSEL: defineNumber(),
      Z_UMS_BRUTTO: defineNumber(5),
      Z_UMS_NETTO: defineNumber(5),
      Z_UST: defineNumber(5),
    },
  },
  payment: {
    name: 'Z_Zahlart',
    columns: {
      ...CLOSING_KEY,
      ZAHLART_TYP: defineCode(25),
      ZAHLART_NAME: defineCode(60),
      Z_ZAHLART_BETRAG: defineNumber(2),
    },
  },
  cash_per_currency: {
    name: 'Z_Waehrungen',
    columns: { ...CLOSING_KEY, ZAHLART_WAEH: defineCode(3), ZAHLART_BETRAG_WAEH: defineNumber(2) },
  },
};
