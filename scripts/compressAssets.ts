// Writes a Brotli and a gzip copy beside each compressible file in the given directories, for the server to send.
import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { listFiles } from './listFiles';

const COMPRESSIBLE_FILE_PATTERN = /\.(html|css|m?js|svg|ico|ttf|otf|wasm)$/;

async function compressFile(path: string): Promise<void> {
  const content = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: constants.Z_BEST_COMPRESSION }));
}

const paths = process.argv
  .slice(2)
  .flatMap(listFiles)
  .filter((path) => COMPRESSIBLE_FILE_PATTERN.test(path));
void Promise.all(paths.map(compressFile)).then(() => console.log(`Compressed ${paths.length} files`));
