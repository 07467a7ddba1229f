import type { AccountingSettings } from '@/domain/api/accounting';
import {
  buildDocumentFile,
  buildLedgerFile,
  type CashLedger,
  DOCUMENT_FILE_NAME,
} from './cash-ledger';
import { buildExtfFile } from './extf';
import type { Posting } from './postings';

export interface AccountingFile {
  name: string;
  content: Buffer;
}

/** YYYY-MM. */
export function getMonth({ businessDate }: { businessDate: string }): string {
  return businessDate.slice(0, 7);
}

export function groupBy<Item>(items: Item[], getKey: (item: Item) => string): [string, Item[]][] {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(getKey(item));
    if (group) group.push(item);
    else groups.set(getKey(item), [item]);
  }
  return [...groups].sort(([firstKey], [secondKey]) => firstKey.localeCompare(secondKey));
}

/** One file a month, which keeps each within one fiscal year. */
function buildExtfFiles(
  label: string,
  postings: Posting[],
  settings: AccountingSettings,
): AccountingFile[] {
  return groupBy(postings, ({ closing }) => getMonth(closing)).map(([month, monthPostings]) => ({
    name: `EXTF_${label}_${month}.csv`,
    content: buildExtfFile(monthPostings, month, settings),
  }));
}

function buildCashLedgerFiles(postings: Posting[]): AccountingFile[] {
  const groups = groupBy(
    postings,
    ({ closing, moneyAccount }) => `${getMonth(closing)}_${moneyAccount}`,
  );
  const ledgers = groups.map(([key, ledgerPostings]): CashLedger => {
    const { closing, moneyAccount } = ledgerPostings[0] as Posting;
    return {
      fileName: `Kasse_${key}.xml`,
      month: getMonth(closing),
      cashAccount: moneyAccount,
      postings: ledgerPostings,
    };
  });
  if (ledgers.length === 0) return [];
  return [
    ...ledgers.map((ledger) => ({
      name: ledger.fileName,
      content: Buffer.from(buildLedgerFile(ledger)),
    })),
    { name: DOCUMENT_FILE_NAME, content: Buffer.from(buildDocumentFile(ledgers)) },
  ];
}

/** What the variant's DATEV service takes. */
export function buildUploadFiles(
  postings: Posting[],
  settings: AccountingSettings,
): AccountingFile[] {
  return settings.variant === 'connect'
    ? buildExtfFiles('Kasse', postings, settings)
    : buildCashLedgerFiles(postings.filter(({ isCash }) => isCash));
}

/** Card revenue does not belong in a cash book, so `online_company` adds it as an EXTF file. */
export function buildArchiveFiles(
  postings: Posting[],
  settings: AccountingSettings,
): AccountingFile[] {
  const cardPostings =
    settings.variant === 'connect' ? [] : postings.filter(({ isCash }) => !isCash);
  return [
    ...buildUploadFiles(postings, settings),
    ...buildExtfFiles('Kartenumsatz', cardPostings, settings),
  ];
}
