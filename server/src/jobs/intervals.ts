import type { ServerContext } from '../context';

/** Runs on every instance, at start-up and then every `intervalMs`, never overlapping itself. */
export interface Interval {
  name: string;
  intervalMs: number;
  run(context: ServerContext): Promise<unknown>;
}

/** The interval ends with the context's background work. */
export function startInterval(context: ServerContext, interval: Interval): void {
  const { backgroundWork } = context;
  let isRunning = false;

  async function runOnce(): Promise<void> {
    if (isRunning) return;
    isRunning = true;
    await backgroundWork.start(interval.name, () => interval.run(context));
    isRunning = false;
  }

  const timer = setInterval(runOnce, interval.intervalMs);
  backgroundWork.shutdownSignal.addEventListener('abort', () => clearInterval(timer));
  void runOnce();
}
