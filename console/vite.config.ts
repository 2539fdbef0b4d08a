import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig, normalizePath } from 'vite';
import { viteStaticCopy } from 'vite-plugin-static-copy';

const PDFJS_DIRECTORY = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));

/** pdf.js loads these on demand: Korean character maps, fonts that a file does not embed, and image decoders. */
const PDFJS_ASSET_DIRECTORIES = ['cmaps', 'standard_fonts', 'wasm'];

export default defineConfig({
  base: '/console/',
  plugins: [
    react(),
    viteStaticCopy({
      targets: PDFJS_ASSET_DIRECTORIES.map((name) => ({
        src: normalizePath(join(PDFJS_DIRECTORY, name)),
        dest: 'pdfjs',
      })),
    }),
  ],
  server: { proxy: { '/api': `http://127.0.0.1:${process.env.API_PORT ?? 3000}` } },
});
