import type { BrowserContext } from '@playwright/test';

const RUN_COUNT = 5;

export interface PageTarget {
  path: string;
  /** The page is drawn once it has this text. */
  text: string;
  /** It is also drawn only once no element matches this. */
  loadingSelector?: string;
  cpuSlowdown?: number;
  isCacheDisabled?: boolean;
}

declare global {
  interface Window {
    drawTimeMs: Promise<number>;
  }
}

/** Prints the median time from navigation until the frame in which `target` is drawn, with its fonts. */
export async function printDrawTime(context: BrowserContext, name: string, target: PageTarget): Promise<void> {
  const timesMs = [];
  for (let runIndex = 0; runIndex < RUN_COUNT; runIndex++) {
    timesMs.push(await measureDrawTime(context, target));
  }
  const medianMs = Math.round(timesMs.sort((left, right) => left - right)[Math.floor(RUN_COUNT / 2)] ?? NaN);
  console.log(JSON.stringify({ name, medianMs }));
}

async function measureDrawTime(context: BrowserContext, target: PageTarget): Promise<number> {
  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  await session.send('Network.enable');
  await session.send('Network.setCacheDisabled', { cacheDisabled: target.isCacheDisabled ?? false });
  await session.send('Emulation.setCPUThrottlingRate', { rate: target.cpuSlowdown ?? 1 });
  await page.addInitScript(watchForDraw, target);
  await page.goto(target.path, { waitUntil: 'commit' });
  const timeMs = await page.evaluate(() => window.drawTimeMs);
  // Closing during a token refresh would lose the rotated cookie.
  await page.waitForLoadState('networkidle');
  await page.close();
  return timeMs;
}

/** Runs in the page. */
function watchForDraw({ text, loadingSelector }: PageTarget): void {
  window.drawTimeMs = new Promise((resolve) => {
    new MutationObserver((_mutations, observer) => {
      const isLoading = loadingSelector !== undefined && document.querySelector(loadingSelector) !== null;
      if (document.getElementById('root')?.textContent.includes(text) && !isLoading) {
        observer.disconnect();
        requestAnimationFrame(() => setTimeout(() => void document.fonts.ready.then(() => resolve(performance.now()))));
      }
    }).observe(document, { childList: true, characterData: true, subtree: true });
  });
}
