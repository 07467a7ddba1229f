import { setTimeout as delay } from 'node:timers/promises';
import { setResponsiveTimeout } from './responsive-timeout';

function blockThread(durationMs: number): void {
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, durationMs);
}

it('does not count the time in which the thread is blocked', async () => {
  const onTimeout = jest.fn();
  const cancel = setResponsiveTimeout(onTimeout, 300);

  blockThread(400);
  await delay(0);
  cancel();

  expect(onTimeout).not.toHaveBeenCalled();
});
