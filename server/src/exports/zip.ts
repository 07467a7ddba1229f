import { createReadStream, createWriteStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { ZipFile } from 'yazl';

/** Above Node's default, because each chunk costs two thread switches: to read and to compress. */
const MAX_CHUNK_BYTES = 512 * 1024;

interface InputFile {
  fileName: string;
  filePath: string;
  size: number;
}

async function listFiles(directory: string): Promise<InputFile[]> {
  const fileNames = (await readdir(directory)).sort();
  return Promise.all(
    fileNames.map(async (fileName) => {
      const filePath = path.join(directory, fileName);
      return { fileName, filePath, size: (await stat(filePath)).size };
    }),
  );
}

/** Writes the files of `directory` to the root of a new ZIP at `zipPath`. */
export async function zipDirectory(directory: string, zipPath: string): Promise<void> {
  const files = await listFiles(directory);
  const zip = new ZipFile();
  const output = createWriteStream(zipPath);
  const failOutput = (error: Error): void => void output.destroy(error);
  zip.on('error', failOutput);
  for (const { fileName, filePath, size } of files) {
    // Every read allocates a whole chunk, so a small file gets a small one.
    const highWaterMark = Math.min(size, MAX_CHUNK_BYTES);
    zip.addReadStreamLazy(fileName, { size }, (callback) =>
      callback(null, createReadStream(filePath, { highWaterMark }).on('error', failOutput)),
    );
  }
  zip.end();
  await pipeline(zip.outputStream, output);
}
