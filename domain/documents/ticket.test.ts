import { TICKET_INPUT } from '@/dev/fakes/documents';
import { printOnPaper } from '@/tests/support/print-on-paper';
import { buildCardDocument, buildTicketDocument } from './ticket';

describe.each([
  ['ticket', buildTicketDocument],
  ['plastic card', buildCardDocument],
])('a %s', (_name, buildDocument) => {
  it('encodes the ticket code as its QR code', async () => {
    const { qrCodes } = await printOnPaper(buildDocument(TICKET_INPUT));

    expect(qrCodes).toEqual(['k7m2xq9dhv4tzr8bnw3pcj6ysf5gea2u']);
  });

  it.each(['The Magic Flute', 'Sat 16 Jan 2027 · 19:30', 'Row D · Seat 6', 'Łukasz Müller'])(
    'shows %s',
    async (text) => {
      expect((await printOnPaper(buildDocument(TICKET_INPUT), 32)).text).toContain(text);
    },
  );

  it('has its code and no date if the slot is unknown', async () => {
    const ticket = { ...TICKET_INPUT.ticket, slotStartsAt: null };

    const { qrCodes, text } = await printOnPaper(buildDocument({ ...TICKET_INPUT, ticket }));

    expect(qrCodes).toEqual(['k7m2xq9dhv4tzr8bnw3pcj6ysf5gea2u']);
    expect(text).not.toContain('Jan');
  });

  it('says Reprint only on a reprint', async () => {
    const original = await printOnPaper(buildDocument(TICKET_INPUT));
    const reprint = await printOnPaper(buildDocument({ ...TICKET_INPUT, isReprint: true }));

    expect(original.text).not.toContain('Reprint');
    expect(reprint.text).toContain('Reprint');
  });

  it('prints commands in the holder name and the event title as text', async () => {
    const ticket = { ...TICKET_INPUT.ticket, holderName: '←p022' };
    const order = { eventTitle: '\x1bp022 <script>', venue: '=1+1' };

    const { eventTypes, lines } = await printOnPaper(
      buildDocument({ ...TICKET_INPUT, ticket, order }),
    );

    expect(eventTypes).toEqual(['printout']);
    expect(lines).toEqual(expect.arrayContaining(['<-p022', 'p022 <script>']));
  });
});

it('truncates a long title on a plastic card', async () => {
  const order = { eventTitle: 'Annual pass for all museums of the city of Lindenau', venue: '' };

  const { lines } = await printOnPaper(buildCardDocument({ ...TICKET_INPUT, order }), 32);

  expect(lines[1]).toBe('Annual pass for all museums of …');
});

it('keeps row and seat on a plastic card with a long zone name', async () => {
  const seatLabel = 'Dress circle, left box with restricted view · Row 2 · Seat 14';
  const ticket = { ...TICKET_INPUT.ticket, seatLabel };

  const { text } = await printOnPaper(buildCardDocument({ ...TICKET_INPUT, ticket }), 32);

  expect(text).toContain('Row 2 · Seat 14 · Dress circle');
});
