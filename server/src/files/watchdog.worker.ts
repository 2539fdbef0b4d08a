// A thread of the PDF process. It keeps running while a task blocks the main thread.
const MAX_RSS_BYTES = 384 * 2 ** 20;
const CHECK_INTERVAL_MS = 10;

const parentProcessId = process.ppid;

setInterval(() => {
  const isOrphaned = process.ppid !== parentProcessId;
  if (isOrphaned || process.memoryUsage.rss() > MAX_RSS_BYTES) {
    process.kill(process.pid, 'SIGKILL');
  }
}, CHECK_INTERVAL_MS);
