/** `tsx dev/conformance/run.ts FIXTURE_DIRECTORY`: checks against third-party data files. */
import { existsSync } from 'node:fs';
import { exitWithError } from '@/server/src/startup-error';
import { checkExports } from './exports';
import { checkFiscalSignatures } from './fiscal-signatures';
import { checkSeatingPlans } from './seating-plans';
import { checkZvtCaptures } from './zvt-captures';

const CHECKS: Record<string, (fixtureDirectory: string) => Promise<void>> = {
  exports: checkExports,
  'fiscal signatures': checkFiscalSignatures,
  'seating plans': checkSeatingPlans,
  'ZVT captures': checkZvtCaptures,
};

async function runChecks(fixtureDirectory = ''): Promise<void> {
  const isAvailable = existsSync(fixtureDirectory);
  for (const [name, check] of Object.entries(CHECKS)) {
    if (isAvailable) await check(fixtureDirectory);
    console.log(`${name}: ${isAvailable ? 'passed' : `not run, "${fixtureDirectory}" is absent`}`);
  }
}

runChecks(process.argv[2]).catch(exitWithError);
