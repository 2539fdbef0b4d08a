import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { sampleUntilSettled } from './sampling.js';

const SAMPLE_INTERVAL_MS = 20;

async function readRssMb(processId: number) {
  const { stdout } = await promisify(execFile)('ps', ['-A', '-o', 'pid=,ppid=,rss=']);
  const rows = stdout.split('\n').map((line) => line.trim().split(/\s+/).map(Number));
  const sumRssMb = (matchingRows: number[][]) => Math.round(matchingRows.reduce((sum, row) => sum + row[2], 0) / 1024);
  return {
    serverMb: sumRssMb(rows.filter(([id]) => id === processId)),
    pdfProcessMb: sumRssMb(rows.filter(([, parentId]) => parentId === processId)),
  };
}

/** Samples the resident memory of a server and its PDF process until `work` settles. */
export async function measurePeakMemory(processId: number, work: Promise<unknown>) {
  const samples = await sampleUntilSettled(work, SAMPLE_INTERVAL_MS, () => readRssMb(processId));
  return {
    serverMb: Math.max(...samples.map(({ serverMb }) => serverMb)),
    pdfProcessMb: Math.max(...samples.map(({ pdfProcessMb }) => pdfProcessMb)),
    totalMb: Math.max(...samples.map(({ serverMb, pdfProcessMb }) => serverMb + pdfProcessMb)),
  };
}
