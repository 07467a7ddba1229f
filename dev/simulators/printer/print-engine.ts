/** Executes buffered ESC/POS commands, as an Epson TM printer in standard mode does. */
import CodepageEncoder, { type Codepage } from '@point-of-sale/codepage-encoder';
import type { Command } from './commands';
import type { PrintAlignment, PrintedItem, TextSegment, TextStyle } from './printout';

export interface PrintEngineListener {
  onItem(item: PrintedItem): void;
  onCut(): void;
  onDrawerPulse(): void;
  onConfirmationRequest(idBytes: number[]): void;
}

const CODEPAGE_NAMES: Record<number, Codepage> = {
  0: 'cp437',
  16: 'windows1252',
  17: 'cp866',
  18: 'cp852',
};
const CODEPOINT_TABLES = new Map(
  Object.entries(CODEPAGE_NAMES).map(([number, name]) => [
    Number(number),
    CodepageEncoder.getCodepoints(name, true),
  ]),
);
const ALIGNMENTS: PrintAlignment[] = ['left', 'center', 'right'];
const DEFAULT_STYLE: TextStyle = { width: 1, height: 1, isBold: false, isInverted: false };
const QR_FUNCTIONS = { setModuleSize: 0x43, storeData: 0x50, print: 0x51 };

export function createPrintEngine(
  columnCount: number,
  listener: PrintEngineListener,
): (command: Command) => void {
  let style = DEFAULT_STYLE;
  let align: PrintAlignment = 'left';
  let codepageNumber = 0;
  let segments: TextSegment[] = [];
  let segmentStyle: TextStyle | undefined;
  let columnIndex = 0;
  const qrCode = { data: '', moduleDots: 3 };

  function clearLine(): void {
    segments = [];
    columnIndex = 0;
  }

  function printLine(): void {
    listener.onItem({ type: 'line', align, segments });
    clearLine();
  }

  function addCharacter(byte: number): void {
    if (columnIndex + style.width > columnCount) printLine();
    const character = String.fromCodePoint(CODEPOINT_TABLES.get(codepageNumber)?.[byte] ?? 0xfffd);
    const segment = segments.at(-1);
    if (segment && segmentStyle === style) segment.text += character;
    else segments.push({ ...style, text: character });
    segmentStyle = style;
    columnIndex += style.width;
  }

  function executeQrCommand([, qrFunction, value = 0, ...dataBytes]: number[]): void {
    if (qrFunction === QR_FUNCTIONS.setModuleSize) qrCode.moduleDots = value;
    if (qrFunction === QR_FUNCTIONS.storeData) qrCode.data = String.fromCharCode(...dataBytes);
    if (qrFunction === QR_FUNCTIONS.print) listener.onItem({ type: 'qr', align, ...qrCode });
  }

  const handlers: Record<string, (parameters: number[]) => void> = {
    character: ([byte = 0]) => addCharacter(byte),
    LF: printLine,
    'ESC @': () => {
      style = DEFAULT_STYLE;
      align = 'left';
      codepageNumber = 0;
      clearLine();
    },
    'ESC E': ([value = 0]) => (style = { ...style, isBold: (value & 1) === 1 }),
    'ESC a': ([value = 0]) => (align = ALIGNMENTS[value & 3] ?? align),
    'ESC p': listener.onDrawerPulse,
    'ESC t': ([value = 0]) => (codepageNumber = value),
    'GS !': ([size = 0]) => (style = { ...style, width: (size >> 4) + 1, height: (size & 7) + 1 }),
    'GS B': ([value = 0]) => (style = { ...style, isInverted: (value & 1) === 1 }),
    'GS V': listener.onCut,
    'GS ( H': ([, , ...idBytes]) => listener.onConfirmationRequest(idBytes),
    'GS ( k': executeQrCommand,
  };

  return ({ name, parameters }) => handlers[name]?.(parameters);
}
