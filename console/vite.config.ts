import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig, normalizePath, type Plugin } from 'vite';
import { viteStaticCopy } from 'vite-plugin-static-copy';

const PDFJS_DIRECTORY = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));

/** pdf.js loads these on demand: Korean character maps, fonts that a file does not embed, and image decoders. */
const PDFJS_ASSET_DIRECTORIES = ['cmaps', 'standard_fonts', 'wasm'];

/** Lists every bundled module for `npm run check:builds`. The server serves no directory that starts with a dot. */
function writeModuleList(): Plugin {
  return {
    name: 'write-module-list',
    generateBundle() {
      this.emitFile({
        type: 'asset',
        fileName: '.vite/modules.json',
        source: JSON.stringify([...this.getModuleIds()]),
      });
    },
  };
}

export default defineConfig({
  base: '/console/',
  plugins: [
    react(),
    writeModuleList(),
    viteStaticCopy({
      targets: PDFJS_ASSET_DIRECTORIES.map((name) => ({
        src: normalizePath(join(PDFJS_DIRECTORY, name)),
        dest: 'pdfjs',
      })),
    }),
  ],
  // The Content Security Policy permits no font from a data URL.
  build: { assetsInlineLimit: 0 },
  // Keeps the Host header, which the API compares with the Origin.
  server: { proxy: { '/api': { target: `http://127.0.0.1:${process.env.API_PORT ?? 3000}`, changeOrigin: false } } },
});
