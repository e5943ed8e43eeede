/** Sign-in, and the screens of a session without a profile. */
import type { Scenarios } from '../scenario';

export const scenarios: Scenarios = {
  async signIn({ openApp, capture, disconnectNetwork }) {
    await openApp();
    await capture('sign-in');
    await disconnectNetwork();
    await capture('sign-in-offline');
  },
  async signInFailure({ openApp, page, pressButton, proxy, capture }) {
    await openApp();
    proxy.failRequests('POST /auth/token');
    const [popup] = await Promise.all([
      page.waitForEvent('popup'),
      pressButton(/^Sign in/),
    ]);
    await capture('sign-in-pending');
    await popup.getByText('Maya Ortiz').click();
    await page.getByText(/^Sign-in did not finish/).waitFor();
    await capture('sign-in-failed');
  },
  async expired({ createOrganization, openApp, page, capture }) {
    const { admin } = await createOrganization();
    await openApp(admin);
    await admin.revokeSessions();
    await page.getByText(/Your session has ended/).waitFor();
    await capture('session-expired');
  },
  async notAuthorized({ openApp, capture }) {
    await openApp('guest@visitor.example');
    await capture('not-authorized');
  },
  async profileUnavailable({ openApp, proxy, capture }) {
    proxy.failRequests('GET /me');
    await openApp('maya@northfield.example');
    await capture('profile-unavailable');
  },
};
