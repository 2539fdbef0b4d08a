import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { getRelativeDate } from '../../dev/fixtures/history.js';
import { createDraft, createPolicyholder, postDocument } from '../support/claims.js';
import { createExpandingPdf } from '../support/pathological-files.js';
import { setServerUrl } from '../support/stack.js';
import { type Cluster, startCluster } from './support/cluster.js';
import {
  createHugePng,
  createInterlacedImage,
  createLargeJpeg,
  createLargePdf,
  createLargePng,
} from './support/large-files.js';
import { measurePeakMemory } from './support/memory.js';
import { sampleUntilSettled } from './support/sampling.js';

const MAX_SERVER_RSS_MB = 600;
/** The watchdog's limit, and what a task allocates between two of its checks. */
const MAX_PDF_PROCESS_RSS_MB = 500;
const MAX_REFUSAL_MS = 10_000;
const MAX_READ_MS = 2000;
const READ_INTERVAL_MS = 50;
const PARALLEL_UPLOAD_COUNT = 20;

let cluster: Cluster;

beforeAll(async () => {
  cluster = await startCluster();
});

beforeEach(async () => {
  await cluster.replaceServer(0);
  setServerUrl(cluster.servers[0].url);
});

afterAll(() => cluster?.stopCluster());

async function createUploader() {
  const member = await createPolicyholder();
  return { member, claimId: await createDraft(member, { accidentDate: getRelativeDate({ days: -3 }) }) };
}

/** Reads the member's contracts repeatedly until `work` settles. */
async function measureSlowestRead(member, work: Promise<unknown>) {
  const durationsMs = await sampleUntilSettled(work, READ_INTERVAL_MS, async () => {
    const startedAt = Date.now();
    await member.get('/contracts').expect(200);
    return Date.now() - startedAt;
  });
  return Math.max(...durationsMs);
}

async function measureUploads(content: Buffer, uploadCount: number) {
  const uploaders = [];
  for (let index = 0; index < uploadCount; index++) {
    uploaders.push(await createUploader());
  }

  const startedAt = Date.now();
  const uploads = Promise.all(
    // Without keep-alive, a refusal closes the connection while the client is still sending.
    uploaders.map(({ member, claimId }) => postDocument(member, claimId, content).set('Connection', 'keep-alive')),
  );
  const [responses, memory, slowestReadMs] = await Promise.all([
    uploads,
    measurePeakMemory(cluster.servers[0].processId, uploads),
    measureSlowestRead(uploaders[0].member, uploads),
  ]);
  const results = [...new Set(responses.map(({ status, body }) => body.code ?? status))];
  const measurement = {
    results,
    sizeBytes: content.length,
    durationMs: Date.now() - startedAt,
    slowestReadMs,
    ...memory,
  };
  console.log(JSON.stringify(measurement));
  return measurement;
}

function expectWithinResourceLimits({ serverMb, pdfProcessMb, slowestReadMs }) {
  // 0 means that no sample found the process.
  expect(serverMb).toBeGreaterThan(0);
  expect(serverMb).toBeLessThan(MAX_SERVER_RSS_MB);
  expect(pdfProcessMb).toBeLessThan(MAX_PDF_PROCESS_RSS_MB);
  expect(slowestReadMs).toBeLessThan(MAX_READ_MS);
}

describe('20 parallel uploads of 10 MB', () => {
  it.each([
    ['JPEG', createLargeJpeg],
    ['PNG', createLargePng],
    ['PDF', createLargePdf],
  ])('are stored within the memory limit as %s', async (_format, createFile) => {
    const measurement = await measureUploads(await createFile(), PARALLEL_UPLOAD_COUNT);

    expect(measurement.results).toEqual([201]);
    expectWithinResourceLimits(measurement);
  });
});

describe('a pathological upload', () => {
  it.each([
    ['a body of 200 MB', 'FILE_TOO_LARGE', () => Buffer.alloc(200_000_000)],
    ['a PNG of 225 megapixels', 'IMAGE_TOO_LARGE', createHugePng],
    ['an interlaced PNG of 64 megapixels', 'IMAGE_TOO_LARGE', () => createInterlacedImage('png')],
    ['a progressive JPEG of 64 megapixels', 'IMAGE_TOO_LARGE', () => createInterlacedImage('jpeg')],
    ['a PDF whose objects expand to 2 GiB', 'FILE_DAMAGED', () => createExpandingPdf('objects')],
  ])('of %s is refused quickly with %s', async (_name, code, createFile) => {
    const measurement = await measureUploads(await createFile(), 1);

    expect(measurement.results).toEqual([code]);
    expect(measurement.durationMs).toBeLessThan(MAX_REFUSAL_MS);
    expectWithinResourceLimits(measurement);
  });

  it('of a PDF whose page expands to 2 GiB is stopped by the memory limit or the time limit', async () => {
    const measurement = await measureUploads(await createExpandingPdf('content'), 1);

    // On a slow machine the time limit comes first, and the PDF is stored without a thumbnail.
    expect(measurement.results[0]).toBeOneOf(['FILE_DAMAGED', 201]);
    expect(measurement.durationMs).toBeLessThan(MAX_REFUSAL_MS);
    expectWithinResourceLimits(measurement);
  });
});
