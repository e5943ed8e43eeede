/** Signs in through the server's hosted page, as the system browser would. */
import { parse } from 'node-html-parser';

import { receiveSignInCode } from '../../dev/fixtures/mailbox';
import { device } from './device';
import { pressButton } from './interactions';
import { serverUrl } from './server';

/** Submits the first form of `page` with its hidden inputs and `fields`. */
async function submitForm(
  page: Response,
  fields: Record<string, string>,
): Promise<Response> {
  const form = parse(await page.text()).querySelector('form');
  if (!form) {
    throw new Error(`no form at ${page.url}: status=${page.status}`);
  }
  const body = new URLSearchParams(fields);
  for (const { attributes } of form.querySelectorAll('[type=hidden]')) {
    body.append(attributes.name ?? '', attributes.value ?? '');
  }
  const actionUrl = new URL(form.attributes.action ?? '', page.url);
  return fetch(actionUrl, { method: 'POST', body, redirect: 'manual' });
}

/** Enters `email` and the mailed code, and returns the redirect URL. */
export async function completeHostedPage(
  authorizationUrl: string,
  email: string,
): Promise<string | null> {
  let page = await fetch(authorizationUrl);
  const code = await receiveSignInCode(serverUrl, email, async () => {
    page = await submitForm(page, { email });
  });
  return (await submitForm(page, { code })).headers.get('location');
}

/** Presses the Sign-in screen's button and resolves when the page redirects. */
export async function signInThroughHostedPage(email: string): Promise<void> {
  const redirect = new Promise<string | null>(resolve => {
    device.authBrowser.openAuthSession.mockImplementationOnce(url => {
      resolve(completeHostedPage(url, email));
      return redirect;
    });
  });
  await pressButton(/sign in/i);
  await redirect;
}
