import { createReadStream, createWriteStream } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { ZipFile } from 'yazl';

/** Each chunk is handed to another thread twice, to be read and to be compressed. */
const READ_CHUNK_BYTES = 512 * 1024;

/** Writes the files of `directory` to the root of a new ZIP at `zipPath`. */
export async function zipDirectory(directory: string, zipPath: string): Promise<void> {
  const zip = new ZipFile();
  const output = createWriteStream(zipPath);
  const failOutput = (error: Error): void => void output.destroy(error);
  zip.on('error', failOutput);
  for (const fileName of (await readdir(directory)).sort()) {
    zip.addReadStreamLazy(fileName, (callback) => {
      const filePath = path.join(directory, fileName);
      const input = createReadStream(filePath, { highWaterMark: READ_CHUNK_BYTES });
      callback(null, input.on('error', failOutput));
    });
  }
  zip.end();
  await pipeline(zip.outputStream, output);
}
