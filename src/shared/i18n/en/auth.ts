/** English text of sign-in and the screens that replace it. */
export const auth = {
  tagline: 'Keep every printer printing',
  signIn: 'Sign in with your organization',
  audience: 'For authorized service teams only',
  highlights: {
    priority: {
      title: 'Urgent work first',
      message: 'Your tasks, in the order that matters',
    },
    printers: {
      title: 'Know before you go',
      message: 'Issues, supplies and kiosk details',
    },
    offline: {
      title: 'Notes work without signal',
      message: 'They send when you are back online',
    },
  },
  signInFailed: 'Sign-in did not finish. Check your connection and try again.',
  sessionExpired:
    'Your session has ended. Sign in again; any unsent notes are kept.',
  offline: 'Connect to sign in',
  notAuthorizedMessage:
    'Ask your organization’s administrator for access, or sign in with another account.',
  checkAgain: 'Check again',
  stillNotAuthorized: 'You do not have access yet.',
  profileUnavailableTitle: 'Could not load your account',
  profileUnavailableMessage:
    'The server did not answer. Check your connection and try again.',
  signOut: 'Sign out',
} as const;
