/** One command with the terminal's messages up to its Completion or Abort. */
import type { TerminalPrompt, TerminalReceipt } from '@/domain/card-terminal';
import { type Transport, TransportError } from '@/services/transport/transport';
import type { TransactionStatus } from '../card-terminal';
import { CONTROL_FIELD, createFrameDecoder, encodeFrame, type Frame, getReplyCode } from './frame';
import {
  decodePrintLine,
  decodeTextBlock,
  joinReceiptParts,
  type ReceiptPart,
} from './print-messages';
import { decodeIntermediateStatus, decodeTransactionStatus, RESULT_CODE } from './status-messages';

export interface ZvtTimeouts {
  /** T3: until the terminal acknowledges a command. */
  replyMs: number;
  /** T4: until its next message. */
  completionMs: number;
}

export interface Progress {
  /** The last one counts: a PIN retry sends another. */
  status: TransactionStatus | null;
  receipts: TerminalReceipt[];
}

export interface ExchangeOptions {
  /** Runs before a status or receipt part is acknowledged. False makes the terminal reverse. */
  acceptProgress?: (progress: Progress) => Promise<boolean>;
  onPrompt?: (prompt: TerminalPrompt) => void;
  signal?: AbortSignal;
}

export type ExchangeResult = Progress &
  (
    | { ending: 'completed'; data: Uint8Array; isAccepted: boolean }
    | { ending: 'rejected' | 'aborted'; resultCode: number }
  );

/** Rejects with a `TransportError` after a timeout or a lost connection. */
export type RunCommand = (
  command: Uint8Array,
  options?: ExchangeOptions,
) => Promise<ExchangeResult>;

export function createCommandRunner(transport: Transport, timeouts: ZvtTimeouts): RunCommand {
  const decoder = createFrameDecoder();

  async function readFrame(timeoutMs: number): Promise<Frame> {
    for (;;) {
      const frame = decoder.takeFrame();
      if (frame) return frame;
      const bytes = await transport.read(timeoutMs);
      if (!bytes) throw new TransportError('connection_lost', `No frame within ${timeoutMs} ms`);
      decoder.push(bytes);
    }
  }

  function reply(errorCode: number): Promise<void> {
    const { acknowledgement, rejection } = CONTROL_FIELD;
    return transport.write(encodeFrame(errorCode === 0 ? acknowledgement : rejection | errorCode));
  }

  async function readUntilEnd({
    acceptProgress,
    onPrompt,
  }: ExchangeOptions): Promise<ExchangeResult> {
    const receiptParts: ReceiptPart[] = [];
    let status: TransactionStatus | null = null;
    let isAccepted = true;
    let timeoutMs = timeouts.completionMs;
    const getProgress = (): Progress => ({ status, receipts: joinReceiptParts(receiptParts) });

    async function replyToProgress(): Promise<void> {
      isAccepted &&= (await acceptProgress?.(getProgress())) ?? true;
      await reply(isAccepted ? RESULT_CODE.success : RESULT_CODE.processingError);
    }

    for (;;) {
      const frame = await readFrame(timeoutMs);
      const { controlField, data } = frame;
      switch (controlField) {
        case CONTROL_FIELD.intermediateStatus: {
          const intermediateStatus = decodeIntermediateStatus(data);
          timeoutMs = intermediateStatus.timeoutMs ?? timeouts.completionMs;
          onPrompt?.(intermediateStatus.prompt);
          await reply(RESULT_CODE.success);
          break;
        }
        case CONTROL_FIELD.statusInformation:
          status = decodeTransactionStatus(data);
          await replyToProgress();
          break;
        case CONTROL_FIELD.printLine:
          receiptParts.push(decodePrintLine(data));
          await replyToProgress();
          break;
        case CONTROL_FIELD.printTextBlock:
          receiptParts.push(decodeTextBlock(data));
          await replyToProgress();
          break;
        case CONTROL_FIELD.completion:
        case CONTROL_FIELD.abort:
          // The outcome is final, whether or not this acknowledgement arrives.
          await Promise.allSettled([reply(RESULT_CODE.success)]);
          return controlField === CONTROL_FIELD.completion
            ? { ...getProgress(), ending: 'completed', data, isAccepted }
            : { ...getProgress(), ending: 'aborted', resultCode: data[0] ?? 0xff };
        default:
          // A reply answers our abort request, and decides nothing.
          if (getReplyCode(frame) === null) await reply(RESULT_CODE.notPossible);
      }
    }
  }

  /** A failed write also fails the pending read, which reports it. */
  function requestAbort(): void {
    void Promise.allSettled([transport.write(encodeFrame(CONTROL_FIELD.abortRequest))]);
  }

  return async (command, options = {}) => {
    await transport.write(command);
    const replyCode = getReplyCode(await readFrame(timeouts.replyMs));
    if (replyCode === null) {
      throw new TransportError('connection_lost', 'Expected a reply, but received a command');
    }
    if (replyCode !== RESULT_CODE.success) {
      return { ending: 'rejected', resultCode: replyCode, status: null, receipts: [] };
    }
    const { signal } = options;
    if (signal?.aborted) requestAbort();
    signal?.addEventListener('abort', requestAbort);
    return readUntilEnd(options).finally(() => signal?.removeEventListener('abort', requestAbort));
  };
}
