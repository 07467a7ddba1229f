import { RECEIPT_INPUT, SIGNED_RESULT } from '@/dev/fakes/documents';
import { PRINTER_COLUMN_COUNTS } from '@/domain/api/printers';
import { printOnPaper } from '@/tests/support/print-on-paper';
import { buildReceiptDocument, type ReceiptInput, type ReceiptOrder } from './receipt';

const [ADULT_TICKET] = RECEIPT_INPUT.order.tickets;

async function printLines(
  changes: Partial<ReceiptInput> = {},
  orderChanges: Partial<ReceiptOrder> = {},
): Promise<string[]> {
  const order = { ...RECEIPT_INPUT.order, ...orderChanges };
  return (await printOnPaper(buildReceiptDocument({ ...RECEIPT_INPUT, order, ...changes }))).lines;
}

function matchLines(...lines: string[]): unknown {
  return expect.arrayContaining(lines);
}

describe('a signed receipt', () => {
  it('names the seller', async () => {
    expect(await printLines()).toEqual(
      matchLines(
        'Stadttheater Lindenau',
        'Theaterplatz 1',
        '04177 Leipzig',
        'Tax no. 232/145/01234',
      ),
    );
  });

  it('has the start and end in the time zone of the organisation', async () => {
    expect(await printLines()).toEqual(
      matchLines('Start 16 Jan 2027 19:11:41', 'End 16 Jan 2027 19:12:07'),
    );
  });

  it('has one line for each price category', async () => {
    expect(await printLines()).toEqual(
      matchLines('2 × Adult €25.00 B', '€12.50 each', '1 × Reduced €8.00 B', 'Total €33.00'),
    );
  });

  it('shows the cash amount apart from the tendered amount and the change', async () => {
    expect(await printLines()).toEqual(
      matchLines('Cash €33.00', 'Tendered €50.00', 'Change €17.00'),
    );
  });

  it('rounds the VAT once for each rate', async () => {
    const tickets = [
      ...Array(3).fill(ADULT_TICKET),
      { ...ADULT_TICKET, priceCents: 1190, vatRatePercent: 19 },
    ];

    expect(await printLines({}, { tickets })).toEqual(
      matchLines('A 19% 10.00 1.90 11.90', 'B 7% 35.05 2.45 37.50'),
    );
  });

  it('notes a VAT exemption', async () => {
    const tickets = [{ ...ADULT_TICKET, vatRatePercent: 0 as const }];

    expect(await printLines({}, { tickets })).toContain('C: exempt from VAT');
  });

  it.each(PRINTER_COLUMN_COUNTS)('has the TSE values unshortened at %i columns', async (count) => {
    const { text } = await printOnPaper(buildReceiptDocument(RECEIPT_INPUT), count);
    const textWithoutQrCode = text.replace(/\[QR .*\]|\s/g, '');

    const missingValues = [
      'TSEtransaction9102',
      'Signaturecounter18204',
      SIGNED_RESULT.startTime,
      SIGNED_RESULT.endTime,
      SIGNED_RESULT.firstItemTime,
      SIGNED_RESULT.registerSerialNumber,
      SIGNED_RESULT.tseSerialNumber,
      SIGNED_RESULT.signature,
      SIGNED_RESULT.certificationId,
      SIGNED_RESULT.fiscalTxId,
    ].filter((value) => !textWithoutQrCode.includes(value));

    expect(missingValues).toEqual([]);
  });

  it('encodes the QR payload unchanged', async () => {
    const { qrCodes } = await printOnPaper(buildReceiptDocument(RECEIPT_INPUT));

    expect(qrCodes).toEqual([SIGNED_RESULT.qrPayload]);
  });

  it('follows the language', async () => {
    expect(await printLines({ language: 'de' })).toEqual(
      matchLines('Summe 33,00 €', 'Rückgeld 17,00 €', 'B 7% 30,84 2,16 33,00'),
    );
  });
});

describe('other receipts', () => {
  it.each(['pending', 'failed'] as const)('marks a %s signature as TSE failure', async (state) => {
    expect(await printLines({ fiscalResult: { state } })).toContain('TSE failure');
  });

  it('names the register serial number without a signature', async () => {
    expect(await printLines({ fiscalResult: { state: 'pending' } })).toContainEqual(
      expect.stringContaining('foyer-register-1'),
    );
  });

  it('marks a reprint', async () => {
    expect(await printLines({ isReprint: true })).toContain('Reprint');
  });

  it('negates a reversal and names its original', async () => {
    const tickets = Array(3).fill(ADULT_TICKET);

    expect(await printLines({ reversedOrderNumber: 'R1-004100' }, { tickets })).toEqual(
      matchLines(
        'Original receipt R1-004100',
        '-3 × Adult -€37.50 B',
        'Cash -€37.50',
        'B 7% -35.05 -2.45 -37.50',
      ),
    );
  });

  it('names the card and the transaction of a terminal payment', async () => {
    const terminal = {
      terminalId: '52500041',
      receiptNumber: '0231',
      traceNumber: '000975',
      authorisationCode: null,
      cardName: 'girocard',
      cardLastDigits: '8074',
    };
    const payment = { method: 'card_terminal', cardType: 'debit', terminal } as const;

    expect(await printLines({}, { payment })).toEqual(
      matchLines('Debit card €33.00', 'Card girocard **** 8074', 'Terminal receipt 0231'),
    );
  });

  it('names the card type of an external payment', async () => {
    const payment = { method: 'card_external', cardType: 'credit' } as const;

    expect(await printLines({}, { payment })).toContain('Credit card €33.00');
  });
});
