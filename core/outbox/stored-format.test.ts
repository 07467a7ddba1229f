import { createMemoryStorage } from '@/dev/fakes/memory-storage';
import { OUTBOX_ENDPOINTS } from './requests';
import { loadOutbox } from './storage';

// A sale as version 1.0.0 stores it. Devices hold such entries across app updates: never edit it.
const BINDING_ID = '0b0f6f0e-8f0a-4d55-9a53-1d2f1c6f7a01';
const CASHIER_ID = '5c1d7f34-2f6b-4c0e-8a47-6f3f3b9d7a02';
const ORIGIN = { bindingId: BINDING_ID, cashierId: CASHIER_ID, recordNumber: 4182 };
const STORED_ENTRY = {
  id: '7e3c1a52-6b7d-4f19-b2c8-0a9d4e5f7a03',
  sequenceNumber: 7,
  caller: { accountId: '9a4b2c63-1d8e-4a20-93d9-1b0e5f6a7a04', cashierId: CASHIER_ID },
  cashierName: 'Mara Keller',
  bindingId: BINDING_ID,
  numberPrefix: 'R1',
  origin: ORIGIN,
  createdAt: '2027-01-10T18:12:30.000Z',
  rejection: null,
  request: {
    kind: 'orderPayment',
    input: {
      body: {
        id: '2d5e8b74-9c0f-4b31-84ea-2c1f6a7b7a05',
        eventId: '3e6f9c85-0d1a-4c42-95fb-3d2a7b8c7a06',
        eventTitle: 'Light and Shadow',
        venue: 'Museum',
        language: 'en',
        startedAt: '2027-01-10T18:12:21.000Z',
        origin: ORIGIN,
        paidAt: '2027-01-10T18:12:30.000Z',
        payment: { method: 'cash', tenderedCents: 2000 },
        tickets: [
          {
            id: '4f7a0d96-1e2b-4d53-a60c-4e3b8c9d7a07',
            code: 'abcdefghjkmnpqrstuvwxyz23456789a',
            timeSlotId: '6a8b1ea7-2f3c-4e64-b71d-5f4c9d0e7a08',
            slotStartsAt: '2027-01-10T18:15:00.000Z',
            priceCategoryId: '8b9c2fb8-3a4d-4f75-882e-6a5d0e1f7a09',
            priceCategoryName: 'Adult',
            priceCents: 1250,
            vatRatePercent: 7,
            seatId: null,
            seatLabel: null,
            holderName: null,
            holderEmail: null,
          },
        ],
      },
    },
  },
};

function loadStoredOutbox() {
  const values = new Map([['outbox.entry.7', JSON.stringify(STORED_ENTRY)]]);
  return loadOutbox(createMemoryStorage(values));
}

describe('a sale stored by version 1.0.0', () => {
  it('loads with its record number', async () => {
    expect(await loadStoredOutbox()).toMatchObject({
      entries: [{ sequenceNumber: 7 }],
      lastRecordNumbers: { [BINDING_ID]: 4182 },
    });
  });

  it("passes the schema of the server's route", async () => {
    const [{ request }] = (await loadStoredOutbox()).entries;

    expect(OUTBOX_ENDPOINTS[request.kind].body.parse(request.input.body)).toEqual(
      STORED_ENTRY.request.input.body,
    );
  });
});
