import { buildRecordLines } from '../record-lines';
import { buildSigningRequests } from './requests';

const CASHBOX = { middlewareCashboxId: 'cashbox', posSystemId: 'pos-system' };
const TIME = new Date('2027-07-10T15:00:00.000Z');
const TICKET = {
  priceCategoryId: 'adult',
  priceCategoryName: 'Adult',
  priceCents: 1250,
  vatRatePercent: 7,
  holderName: 'Anna von der Heide',
};

function buildBody(type: 'sale' | 'reversal', original?: object): string {
  const lines = buildRecordLines({ type, tickets: [TICKET, TICKET] });
  const record = { id: 'record', type, startedAt: TIME, occurredAt: TIME, lines, original };
  return buildSigningRequests(CASHBOX, record)[0].requestBody;
}

describe('buildSigningRequests', () => {
  it('writes case values as exact 64-bit numbers', () => {
    expect(buildBody('sale')).toContain('"ftReceiptCase":4919373352344223745');
  });

  it('sends no buyer data', () => {
    expect(buildBody('sale')).not.toContain('Heide');
  });

  it('negates the quantity and the amount of a reversal and names its original', () => {
    const body = JSON.parse(buildBody('reversal', { id: 'original', otherCashbox: null }));

    expect(body).toMatchObject({
      cbPreviousReceiptReference: 'original',
      cbChargeItems: [{ Quantity: -2, Amount: -25, VATRate: 7 }],
    });
  });

  it('refers to an original on another cashbox by its receipt and closing', () => {
    const otherCashbox = {
      serialNumber: 'serial',
      zNumber: 41,
      receiptIdentification: 'ftD#IT11',
      occurredAt: TIME,
    };

    const body = JSON.parse(buildBody('reversal', { id: 'original', otherCashbox }));

    expect(body.ftReceiptCaseData.DE).toEqual({
      RefType: 'Transaktion',
      RefMoment: '2027-07-10T15:00:00.000Z',
      RefCashBoxIdentification: 'serial',
      RefClosingNr: 41,
      RefReceiptId: 'ftD#IT11',
    });
  });
});
