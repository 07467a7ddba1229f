import { parseSignResponse } from './responses';

function createResponse(state: string, signatures = ''): string {
  return `{"ftReceiptIdentification":"ft1#","ftState":${state},"ftSignatures":[${signatures}]}`;
}

describe('parseSignResponse', () => {
  it('tells the TSE failure state from the OK state, which is the same double', () => {
    const outcomes = ['4919338167972134912', '4919338167972134914'].map((state) =>
      parseSignResponse(createResponse(state)),
    );

    expect(outcomes).toMatchObject([
      { middlewareState: '4919338167972134912', isTseFailed: false },
      { middlewareState: '4919338167972134914', isTseFailed: true },
    ]);
  });

  it.each([
    ['EEEEEEEE', 0x4445_0000_eeee_eeeen],
    ['FFFFFFFF', 0x4445_0000_ffff_ffffn],
    ['queue not started', 0x4445_0000_0000_0001n],
  ])('treats the state %s as not booked', (_name, state) => {
    expect(parseSignResponse(createResponse(String(state))).kind).toBe('refused');
  });

  it('asks for a zero receipt when a message is pending', () => {
    const outcome = parseSignResponse(createResponse(String(0x4445_0000_0000_0040n)));

    expect(outcome).toMatchObject({ kind: 'booked', isZeroReceiptDue: true });
  });

  it('finds no signature in a reply without the signature item', () => {
    const startItem = '{"ftSignatureType":4919338167972134928,"Data":"AAAA"}';

    const outcome = parseSignResponse(createResponse('4919338167972134912', startItem));

    expect(outcome).toMatchObject({ kind: 'booked', signature: null });
  });
});
