/** One phone in Chromium: a new browser profile with its own fault proxy. */
import type { Locator, Page } from 'playwright-core';

import { TOKENS_STORAGE_KEY } from '../../src/shared/api/tokenStorage';
import { DOUBLE_TAP_TIMEOUT_MS } from '../../src/shared/components/primitives/useDoubleTapGuard';
import { FaultProxy } from '../fixtures/FaultProxy';
import {
  createFixtureOrganization,
  type OrganizationOptions,
} from '../fixtures/fixtureOrganization';
import {
  type FixtureAccount,
  getAccount,
  signInUser,
} from '../fixtures/fixtureUser';
import type { PreviewSettings } from '../preview/previewSettings';
import type { PreviewStack } from '../processes/previewStack';
import { WAIT_TIMEOUT_MS, waitUntil } from '../processes/waitUntil';
import { waitForIdlePage } from './waitForIdlePage';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

export type PhonePage = Awaited<ReturnType<typeof openPhonePage>>;

/** Runs in the page. Returns true if a scroll view moved. */
function scrollViewsToEnd(elements: Element[]): boolean {
  let hasMoved = false;
  for (const element of elements) {
    if (getComputedStyle(element).overflowY === 'auto') {
      const previousOffset = element.scrollTop;
      element.scrollTop = element.scrollHeight;
      hasMoved ||= element.scrollTop !== previousOffset;
    }
  }
  return hasMoved;
}

function createPageActions(page: Page, proxy: FaultProxy) {
  // An open sheet covers the screen, so only its controls can be pressed.
  const topLayer = page.locator('main, [aria-modal=true]').last();
  const selectVisible = (locator: Locator) =>
    locator.filter({ visible: true }).first();
  let pressedAt = 0;
  // The app would take two faster clicks at one point for a double tap.
  const pressVisible = async (locator: Locator) => {
    await waitUntil(
      'the double-tap timeout',
      () => Date.now() - pressedAt > DOUBLE_TAP_TIMEOUT_MS,
    );
    await selectVisible(locator).click();
    pressedAt = Date.now();
  };
  const pressControl = (role: Role, name: Name) =>
    pressVisible(topLayer.getByRole(role, { name, exact: true }));

  return {
    pressControl,
    pressButton: (name: Name) => pressControl('button', name),
    openTab: (title: string) => pressControl('tab', new RegExp(`^${title}`)),
    pressText: (text: Name) =>
      pressVisible(topLayer.getByText(text, { exact: true })),
    fillField: (label: Name, text: string) =>
      selectVisible(topLayer.getByLabel(label, { exact: true })).fill(text),
    // A virtualized list grows as it scrolls, so this repeats until none moves.
    scrollToEnd: () =>
      waitUntil('the end of the list', async () => {
        await waitForIdlePage(page, proxy);
        return !(await topLayer.locator('div').evaluateAll(scrollViewsToEnd));
      }),
  };
}

/** Leaves out Chromium's own lines about failed API requests, which the app handles. */
function collectConsoleErrors(page: Page, apiHosts: string[]): string[] {
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    const text = `${message.text()} (${message.location().url})`;
    const isApiFailure =
      /^(Failed to load resource|WebSocket connection)/.test(text) &&
      apiHosts.some(host => text.includes(host));
    if (message.type() === 'error' && !isApiFailure) {
      errors.push(text);
    }
  });
  return errors;
}

export async function openPhonePage(
  { browser, previewUrl, serverUrl }: PreviewStack,
  deviceScaleFactor = 1,
) {
  const proxy = await FaultProxy.start(serverUrl);
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor,
    locale: 'en-US',
    permissions: ['clipboard-write'],
    reducedMotion: 'reduce',
  });
  context.setDefaultTimeout(WAIT_TIMEOUT_MS);
  const page = await context.newPage();

  async function storeTokens(account: FixtureAccount): Promise<void> {
    const value = JSON.stringify(await account.createTokens());
    await context.setStorageState({
      cookies: [],
      origins: [
        {
          origin: previewUrl,
          localStorage: [{ name: TOKENS_STORAGE_KEY, value }],
        },
      ],
    });
  }

  /** Loads the app, signed in if `account` (or its email) is given. */
  async function openApp(
    account?: FixtureAccount | string,
    settings?: Partial<PreviewSettings>,
  ): Promise<void> {
    if (account !== undefined) {
      await storeTokens(
        typeof account === 'string' ? getAccount(serverUrl, account) : account,
      );
    }
    const query = new URLSearchParams({ apiUrl: proxy.url, ...settings });
    await page.goto(`${previewUrl}/app.html?${query.toString()}`);
    if (account !== undefined) {
      await proxy.waitForRequest('*');
    }
    await waitForIdlePage(page, proxy);
  }

  async function setHasNetwork(hasNetwork: boolean): Promise<void> {
    await waitForIdlePage(page, proxy);
    proxy.setReachable(hasNetwork);
    await context.setOffline(!hasNetwork);
  }

  return {
    ...createPageActions(page, proxy),
    page,
    proxy,
    serverUrl,
    openApp,
    consoleErrors: collectConsoleErrors(
      page,
      [proxy.url, serverUrl].map(url => new URL(url).host),
    ),
    disconnectNetwork: () => setHasNetwork(false),
    reconnectNetwork: () => setHasNetwork(true),
    createOrganization: (options?: OrganizationOptions) =>
      createFixtureOrganization(serverUrl, options),
    signInUser: (email: string) => signInUser(serverUrl, email),
    close: async () => {
      await context.close();
      await proxy.stop();
    },
  };
}
