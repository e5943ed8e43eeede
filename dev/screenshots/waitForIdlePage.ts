/** Detects that a page has finished loading, laying out and animating. */
import type { Page } from 'playwright-core';

import type { FaultProxy } from '../fixtures/FaultProxy';
import { waitUntil } from '../processes/waitUntil';

/** An endless animation, such as a skeleton's, ends the wait at `timeoutMs`. */
function waitForUnchangedDocument(page: Page): Promise<unknown> {
  return page.evaluate(
    ({ unchangedMs, timeoutMs }) =>
      new Promise(resolve => {
        let timer = setTimeout(resolve, unchangedMs);
        const observer = new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(resolve, unchangedMs);
        });
        observer.observe(document, {
          attributes: true,
          characterData: true,
          childList: true,
          subtree: true,
        });
        setTimeout(() => observer.disconnect(), timeoutMs);
      }),
    { unchangedMs: 100, timeoutMs: 1_000 },
  );
}

export function waitForIdlePage(page: Page, proxy: FaultProxy): Promise<void> {
  return waitUntil('no pending request', async () => {
    const wasIdle = proxy.isIdle;
    const requestCount = proxy.countRequests('*');
    await waitForUnchangedDocument(page);
    return wasIdle && proxy.countRequests('*') === requestCount;
  });
}
