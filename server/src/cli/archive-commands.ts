import type { Command } from 'commander';
import { listOrganisations } from '../accounts/organisations';
import { verifyArchive } from '../archive/verify';
import type { ServerContext } from '../context';
import { runCommand } from './run-command';

async function runVerify({ database }: ServerContext): Promise<string> {
  const lines: string[] = [];
  let problemCount = 0;
  for (const { id, name } of await listOrganisations(database)) {
    const { fileCount, recordCount, problems } = await verifyArchive(database, id);
    lines.push(`${name}: checked ${fileCount} files and ${recordCount} fiscal records`);
    for (const problem of problems) lines.push(`  ${problem}`);
    problemCount += problems.length;
  }
  if (problemCount > 0) process.exitCode = 1;
  return [...lines, `${problemCount} problems`].join('\n');
}

export function addArchiveCommands(program: Command): void {
  program
    .command('verify-archive')
    .description("check each file's SHA-256 and each record's TSE signature")
    .action(() => runCommand(runVerify));
}
