const TICK_MS = 100;

/**
 * Like `setTimeout`, but time in which the JavaScript thread is blocked or the app is suspended
 * counts as one tick. A reply that arrived meanwhile is therefore read before the timeout fires.
 * Returns the function that cancels it.
 */
export function setResponsiveTimeout(onTimeout: () => void, timeoutMs: number): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function scheduleTick(remainingMs: number): void {
    if (remainingMs <= 0) onTimeout();
    else timer = setTimeout(() => scheduleTick(remainingMs - TICK_MS), TICK_MS);
  }
  scheduleTick(timeoutMs);
  return () => clearTimeout(timer);
}
