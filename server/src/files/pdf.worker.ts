// The entry point of the process that pdf-process.ts starts.
import { extname } from 'node:path';
import { Worker } from 'node:worker_threads';
import type { PdfRequest, PdfResponse } from './pdf-process.js';
import { cleanPdf, renderFirstPage } from './pdf-tasks.js';

const TASKS = { cleanPdf, renderFirstPage };

async function runTask({ name, bytes }: PdfRequest): Promise<PdfResponse> {
  try {
    return { result: await TASKS[name](bytes), rssBytes: process.memoryUsage.rss() };
  } catch (error) {
    return { error, rssBytes: process.memoryUsage.rss() };
  }
}

new Worker(new URL(`watchdog.worker${extname(import.meta.url)}`, import.meta.url)).unref();
process.on('message', (request: PdfRequest) => void runTask(request).then((response) => process.send?.(response)));
process.send?.('ready');
