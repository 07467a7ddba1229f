import { ApiError } from '@/domain/api/errors';
import { readConfig } from '../config';
import { closeContext, openContext, type ServerContext } from '../context';
import { StartupError } from '../startup-error';

/** Runs `command` on the server's database and prints the text that it returns. */
export async function runCommand(
  command: (context: ServerContext) => Promise<string>,
): Promise<void> {
  const context = await openContext(readConfig(process.env));
  try {
    process.stdout.write(`${await command(context)}\n`);
  } catch (error) {
    throw error instanceof ApiError ? new StartupError(error.message) : error;
  } finally {
    await closeContext(context);
  }
}
