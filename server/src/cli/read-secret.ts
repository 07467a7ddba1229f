import { text } from 'node:stream/consumers';
import promptPassword from '@inquirer/password';
import { z } from 'zod';
import { StartupError } from '../startup-error';

const tokenSchema = z
  .string()
  .trim()
  .regex(/^[!-~]+$/, 'Expected ASCII characters without spaces');

async function promptSecret(label: string, isRepeated: boolean): Promise<string> {
  const prompt = (message: string): Promise<string> =>
    promptPassword({ message }).catch(() => {
      throw new StartupError('Cancelled.');
    });
  const secret = await prompt(`${label}:`);
  if (isRepeated && secret !== (await prompt(`${label} again:`))) {
    throw new StartupError(`${label} was not the same both times.`);
  }
  return secret;
}

/**
 * Reads from a hidden prompt, or from stdin if that is not a terminal. An argument would show in
 * the process list and the shell's history.
 */
export async function readSecret(
  label: string,
  schema: z.ZodType<string>,
  { isRepeated = false } = {},
): Promise<string> {
  const secret = process.stdin.isTTY
    ? await promptSecret(label, isRepeated)
    : (await text(process.stdin)).replace(/\r?\n$/, '');
  const result = schema.safeParse(secret);
  if (result.success) return result.data;
  throw new StartupError(`${label} is invalid. ${result.error.issues[0]?.message}.`);
}

/** Reads a service's token, which travels in an HTTP header. */
export function readToken(label: string): Promise<string> {
  return readSecret(label, tokenSchema);
}
