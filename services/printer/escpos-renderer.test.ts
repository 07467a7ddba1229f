import { create as createQrCode } from 'qrcode';
import { SIGNED_RESULT } from '@/dev/fakes/documents';
import type { DocumentBlock } from '@/domain/documents/blocks';
import { printOnPaper } from '@/tests/support/print-on-paper';

const DOTS_PER_MM = 8;

async function measureQrCodeDots(data: string): Promise<number> {
  const { items } = await printOnPaper([{ type: 'qr', data }], 32);
  const { moduleDots } = items.find((item) => item.type === 'qr');
  const segments = [{ data: Buffer.from(data), mode: 'byte' as const }];
  return moduleDots * createQrCode(segments, { errorCorrectionLevel: 'M' }).modules.size;
}

describe('renderEscPos', () => {
  it('prints characters of several code pages in one line', async () => {
    const { text } = await printOnPaper([{ type: 'text', text: 'Größe 5 € Łukasz Şahin Жанна ½' }]);

    expect(text).toBe('Größe 5 € Łukasz Şahin Жанна ½');
  });

  describe.each(['Ł←p022', '\x1bp022', '\x10\x14\x01\x00\x01', 'a\x1dV\x00b'])(
    'given %j',
    (text) => {
      it.each<DocumentBlock>([
        { type: 'text', text },
        { type: 'banner', text },
        { type: 'row', label: text, value: text },
        { type: 'table', header: [text, text], rows: [[text, text]] },
        { type: 'qr', data: text },
      ])('neither opens the drawer nor cuts from a $type block', async (block) => {
        const { eventTypes } = await printOnPaper([block]);

        expect(eventTypes).toEqual(['printout']);
      });
    },
  );

  it('aligns the value of a row with the right edge', async () => {
    const { text } = await printOnPaper([{ type: 'row', label: 'Total', value: '€33.00' }], 32);

    expect(text).toBe('Total                     €33.00');
  });

  it('moves the value of a row below a label that leaves no room', async () => {
    const label = 'Family ticket with guided tour and audio guide';

    const { lines } = await printOnPaper([{ type: 'row', label, value: '€29.00' }], 32);

    expect(lines).toEqual(['Family ticket with guided tour', 'and audio guide', '€29.00']);
  });

  it('prints large text at single width rather than break a word', async () => {
    const block = { type: 'text', text: 'Weihnachtsoratorium', size: 'large' } as const;

    const { items } = await printOnPaper([block], 32);

    expect(items[0]).toMatchObject({ segments: [{ text: block.text, width: 1, height: 2 }] });
  });

  it('prints the TSE QR code at least 30 mm wide', async () => {
    expect(await measureQrCodeDots(SIGNED_RESULT.qrPayload)).toBeGreaterThan(30 * DOTS_PER_MM);
  });

  it.each([32, 84, 213, 624])('fits a QR code of %i bytes on 58 mm paper', async (byteCount) => {
    expect(await measureQrCodeDots('a'.repeat(byteCount))).toBeLessThanOrEqual(384);
  });
});
