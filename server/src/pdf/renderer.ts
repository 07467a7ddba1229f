import { Piscina } from 'piscina';
import { PDF_WORKER_PATH } from '../paths';
import type { PdfInput } from './render-pdf';

/** An idle thread ends after this time, which frees the memory of its parsed fonts. */
const IDLE_TIMEOUT_MS = 10 * 60_000;

/** Renders on a worker thread, so that no request waits for a PDF. */
export interface PdfRenderer {
  render(input: PdfInput): Promise<Buffer>;
  close(): Promise<void>;
}

/** The first PDF starts the thread. `execArgv` defaults to the Node options of this process. */
export function createPdfRenderer(execArgv?: string[]): PdfRenderer {
  const pool = new Piscina<PdfInput, Uint8Array>({
    filename: PDF_WORKER_PATH,
    execArgv,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_TIMEOUT_MS,
    recordTiming: false,
  });
  return {
    render: async (input) => Buffer.from(await pool.run(input)),
    close: () => pool.destroy(),
  };
}
