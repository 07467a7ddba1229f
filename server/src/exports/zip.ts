import { createWriteStream } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { ZipFile } from 'yazl';

/** Writes the files of `directory` to the root of a new ZIP at `zipPath`. */
export async function zipDirectory(directory: string, zipPath: string): Promise<void> {
  const zip = new ZipFile();
  const output = createWriteStream(zipPath);
  zip.on('error', (error: Error) => output.destroy(error));
  for (const fileName of (await readdir(directory)).sort()) {
    zip.addFile(path.join(directory, fileName), fileName);
  }
  zip.end();
  await pipeline(zip.outputStream, output);
}
