/** The pages and the mail that the server renders. */
import { createFixtureClient } from '../../fixtures/fixtureClient';
import type { Scenarios } from '../scenario';

const AUTHORIZATION_QUERY = new URLSearchParams({
  client_id: 'platen-app',
  response_type: 'code',
  redirect_uri: 'app.platen.mobile://oauth/callback',
  state: 'screenshot',
  code_challenge: 'a'.repeat(43),
  code_challenge_method: 'S256',
}).toString();
const LONG_EMAIL = `${'w'.repeat(64)}@interdisciplinary-research.example`;
const MAX_CODE_REQUESTS = 5;

export const scenarios: Scenarios = {
  async signIn({ page, serverUrl, fillField, pressButton, capture }) {
    await page.goto(`${serverUrl}/auth/authorize?${AUTHORIZATION_QUERY}`);
    await capture('email');
    await fillField('Work email', 'new.colleague@northfield.example');
    await pressButton('Send code');
    await fillField('Six-digit code', '123456');
    await capture('code');
    await pressButton('Sign in');
    await page.getByRole('alert').waitFor();
    await capture('code-wrong');
    await pressButton('Send a new code');
    await page.getByRole('status').waitFor();
    await capture('code-resent');
  },
  async refusedEmail({ page, serverUrl, fillField, pressButton, capture }) {
    await page.goto(`${serverUrl}/auth/authorize?${AUTHORIZATION_QUERY}`);
    await fillField('Work email', 'maya@northfield');
    await pressButton('Send code');
    await page.getByRole('alert').waitFor();
    await capture('email-invalid');
    await fillField('Work email', LONG_EMAIL);
    await pressButton('Send code');
    await page.getByLabel('Six-digit code').waitFor();
    await capture('code-long-email');
    for (let count = 0; count < MAX_CODE_REQUESTS; count++) {
      await pressButton('Send a new code');
    }
    await page.getByText('Too many attempts').waitFor();
    await capture('rate-limited');
  },
  async invalidLink({ page, serverUrl, capture }) {
    await page.goto(`${serverUrl}/auth/authorize`);
    await capture('invalid-link');
  },
  async mail({ page, serverUrl, capture }) {
    const client = createFixtureClient(serverUrl);
    for (const name of ['sign-in-code', 'invitation', 'alerts']) {
      const { data } = await client.get<string>(`/dev/mail/previews/${name}`);
      await page.setContent(data);
      await capture(`mail-${name}`);
    }
  },
};
