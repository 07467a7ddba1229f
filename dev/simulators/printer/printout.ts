export interface TextStyle {
  /** Multiples of the normal character size. */
  width: number;
  height: number;
  isBold: boolean;
  isInverted: boolean;
}

export interface TextSegment extends TextStyle {
  text: string;
}

/** Set by ESC a. The app's encoder centres text with spaces and uses ESC a for QR codes only. */
export type PrintAlignment = 'left' | 'center' | 'right';

export type PrintedItem =
  | { type: 'line'; align: PrintAlignment; segments: TextSegment[] }
  | { type: 'qr'; align: PrintAlignment; data: string; moduleDots: number };

/** The paper between two cuts. */
export interface Printout {
  type: 'printout';
  /** When its first line was printed, in Unix milliseconds with a fraction. */
  receivedAt: number;
  columnCount: number;
  items: PrintedItem[];
  /** As it looks on paper, with "[QR data]" for a QR code. */
  text: string;
  qrCodes: string[];
}

export interface DrawerPulse {
  type: 'drawer_pulse';
  receivedAt: number;
}

export type PrinterEvent = Printout | DrawerPulse;

export function createPrintout(
  items: PrintedItem[],
  columnCount: number,
  receivedAt: number,
): Printout {
  const lines = items.map((item) =>
    item.type === 'qr' ? `[QR ${item.data}]` : item.segments.map(({ text }) => text).join(''),
  );
  return {
    type: 'printout',
    receivedAt,
    columnCount,
    items,
    text: lines
      .map((line) => line.trimEnd())
      .join('\n')
      .trimEnd(),
    qrCodes: items.flatMap((item) => (item.type === 'qr' ? [item.data] : [])),
  };
}
