/** Opens the dev server's one-tap sign-in page in a popup window. */
import type { AuthBrowser } from '../../src/shared/platform/authBrowser';

const CLOSE_POLL_INTERVAL_MS = 250;

function openAuthSession(authorizationUrl: string): Promise<string | null> {
  const url = new URL(authorizationUrl);
  url.pathname = '/dev/sign-in';
  const popup = window.open(url, '_blank', 'popup,width=420,height=780');
  if (popup === null) {
    return Promise.reject(new Error('the browser blocked the sign-in popup'));
  }

  return new Promise(resolve => {
    const finishSession = (redirectUrl: string | null): void => {
      clearInterval(closeInterval);
      window.removeEventListener('message', handleMessage);
      popup.close();
      resolve(redirectUrl);
    };
    const handleMessage = ({ source, origin, data }: MessageEvent<string>) => {
      if (source === popup && origin === location.origin) {
        finishSession(data);
      }
    };
    // A cross-origin window has no close event.
    const closeInterval = setInterval(() => {
      if (popup.closed) {
        finishSession(null);
      }
    }, CLOSE_POLL_INTERVAL_MS);
    window.addEventListener('message', handleMessage);
  });
}

export const popupAuthBrowser: AuthBrowser = {
  redirectUri: `${location.origin}/oauth-callback.html`,
  openAuthSession,
  getLaunchUrl: () => Promise.resolve(null),
};
