import { execFile } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';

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
  const peak = { serverMb: 0, pdfProcessMb: 0, totalMb: 0 };
  let isSettled = false;
  void Promise.allSettled([work]).then(() => (isSettled = true));
  while (!isSettled) {
    const { serverMb, pdfProcessMb } = await readRssMb(processId);
    peak.serverMb = Math.max(peak.serverMb, serverMb);
    peak.pdfProcessMb = Math.max(peak.pdfProcessMb, pdfProcessMb);
    peak.totalMb = Math.max(peak.totalMb, serverMb + pdfProcessMb);
    await setTimeout(SAMPLE_INTERVAL_MS);
  }
  return peak;
}
