import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { expect, it, onTestFinished } from 'vitest';
import { PdfMemoryError, PdfProcess, PdfProcessError } from '../src/files/pdf-process.js';

const TASK_TIMEOUT_MS = 20_000;

/** Sends `signal` to each new child process when it emits `eventName`. Its first message reports that it is ready. */
function signalChildOn(eventName: 'spawn' | 'message', signal: NodeJS.Signals) {
  function addListener({ process: child }) {
    child.once(eventName, () => child.kill(signal));
  }
  subscribe('child_process', addListener);
  onTestFinished(() => void unsubscribe('child_process', addListener));
}

function runTask() {
  return new PdfProcess().runTask({ name: 'cleanPdf', bytes: Buffer.from('%PDF-') }, TASK_TIMEOUT_MS);
}

it('reports an exit during start-up as a process failure', async () => {
  signalChildOn('spawn', 'SIGKILL');

  await expect(runTask()).rejects.toThrow(PdfProcessError);
});

it('reports SIGTERM during a task as a process failure', async () => {
  signalChildOn('message', 'SIGTERM');

  await expect(runTask()).rejects.toThrow(PdfProcessError);
});

it('reports SIGKILL during a task as the memory limit', async () => {
  signalChildOn('message', 'SIGKILL');

  await expect(runTask()).rejects.toThrow(PdfMemoryError);
});
