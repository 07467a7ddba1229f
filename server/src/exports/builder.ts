import type { ExportFailure } from '@/domain/api/exports';
import type { ServerContext } from '../context';
import type { Closing } from './closings';

export interface BuildInput {
  context: ServerContext;
  organisationId: string;
  /** At least one, and none is pending. */
  closings: Closing[];
  /** Empty at first. Its files become the ZIP. */
  outputDirectory: string;
  /** `fraction` from 0 to 1. Rejects when the server shuts down. */
  reportProgress(fraction: number): Promise<void>;
}

export type ExportBuilder = (input: BuildInput) => Promise<void>;

/** A failure whose reason the manager is shown. */
export class ExportError extends Error {
  readonly failure: ExportFailure;

  constructor(failure: ExportFailure, message: string) {
    super(message);
    this.failure = failure;
  }
}
