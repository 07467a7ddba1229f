/** `npm run sample-exports -- DIRECTORY` */
import path from 'node:path';
import { exitWithError, StartupError } from '@/server/src/startup-error';
import { writeSampleExports } from './write-samples';

async function runSampleExports(directory: string | undefined): Promise<void> {
  if (!directory)
    throw new StartupError('Name the output directory: npm run sample-exports -- DIRECTORY');
  const outputDirectory = path.resolve(process.env.INIT_CWD ?? '.', directory);
  await writeSampleExports(outputDirectory);
  console.log(`Wrote four exports and receipts.txt to ${outputDirectory}`);
}

runSampleExports(process.argv[2]).catch(exitWithError);
