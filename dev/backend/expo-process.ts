import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { PROJECT_ROOT } from './project-root';

export interface ExpoProcess {
  exit: Promise<unknown>;
  stop(): Promise<void>;
}

export function startExpo(
  expoArguments: string[],
  { environment, isInteractive }: { environment: Record<string, string>; isInteractive: boolean },
): ExpoProcess {
  const child = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', ...expoArguments],
    {
      cwd: PROJECT_ROOT,
      env: { ...process.env, ...environment },
      stdio: isInteractive ? 'inherit' : ['ignore', 'pipe', 'inherit'],
    },
  );
  // Through a pipe Expo prints plain lines and leaves the summary on the screen.
  child.stdout?.pipe(process.stdout);
  const exit = once(child, 'exit');
  process.on('exit', () => child.kill());
  return {
    exit,
    async stop() {
      child.kill();
      await exit;
    },
  };
}
