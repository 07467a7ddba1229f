/** DATEV XML interface online 6.0: cash books for Unternehmen online. */
import { formatDecimalCents, sumCents } from '@/domain/money';
import { toSpreadsheetText } from '../exports/spreadsheet-text';
import { serializeXml } from '../exports/xml';
import type { Posting } from './postings';

export const DOCUMENT_FILE_NAME = 'document.xml';

const MAX_TEXT_LENGTH = 60;
const XSI_NAMESPACE = 'http://www.w3.org/2001/XMLSchema-instance';

export interface CashLedger {
  fileName: string;
  month: string;
  cashAccount: number;
  /** Not empty. */
  postings: Posting[];
}

function describeEntry(posting: Posting): object {
  return {
    date: posting.closing.businessDate,
    amount: formatDecimalCents(posting.amountCents),
    accountNo: posting.contraAccount,
    ...(posting.vatRatePercent && { tax: `${posting.vatRatePercent}.00` }),
    currencyCode: 'EUR',
    invoiceId: posting.documentNumber,
    bookingText: toSpreadsheetText(posting.text, MAX_TEXT_LENGTH),
  };
}

export function buildLedgerFile({ postings }: CashLedger): string {
  return serializeXml({
    LedgerImport: {
      '@xmlns': 'http://xml.datev.de/bedi/tps/ledger/v060',
      '@version': '6.0',
      '@generator_info': 'Foyer',
      '@xml_data': 'Kopie nur zur Verbuchung berechtigt nicht zum Vorsteuerabzug',
      consolidate: {
        '@consolidatedAmount': formatDecimalCents(
          sumCents(postings.map(({ amountCents }) => amountCents)),
        ),
        '@consolidatedDate': postings.at(-1)?.closing.businessDate,
        '@consolidatedCurrencyCode': 'EUR',
        cashLedger: postings.map(describeEntry),
      },
    },
  });
}

export function buildDocumentFile(ledgers: CashLedger[]): string {
  const documents = ledgers.map(({ fileName, month, cashAccount }) => ({
    extension: {
      '@xsi:type': 'cashLedger',
      '@datafile': fileName,
      property: [
        { '@key': 1, '@value': month },
        { '@key': 2, '@value': cashAccount },
      ],
    },
  }));
  return serializeXml({
    archive: {
      '@xmlns': 'http://xml.datev.de/bedi/tps/document/v06.0',
      '@xmlns:xsi': XSI_NAMESPACE,
      '@version': '6.0',
      '@generatingSystem': 'Foyer',
      header: { date: new Date().toISOString().slice(0, 19) },
      content: { document: documents },
    },
  });
}
