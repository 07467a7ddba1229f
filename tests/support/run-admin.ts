import { execFile } from 'node:child_process';
import { PROJECT_ROOT } from '@/dev/backend/project-root';

export interface AdminResult {
  exitCode: number | null;
  stdout: string;
  stderr: string;
}

/** Runs the provider's CLI as a process, with `secret` on its stdin. */
export function runAdmin(
  settings: Record<string, string>,
  command: string,
  options: Record<string, string> = {},
  secret = '',
): Promise<AdminResult> {
  const optionArguments = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return new Promise((resolve) => {
    const child = execFile(
      process.execPath,
      ['--require', 'tsx/cjs', 'server/src/cli.ts', ...command.split(' '), ...optionArguments],
      { cwd: PROJECT_ROOT, env: { ...process.env, ...settings } },
      (_error, stdout, stderr) => resolve({ exitCode: child.exitCode, stdout, stderr }),
    );
    child.stdin?.end(`${secret}\n`);
  });
}
