/** The system browser session that shows the hosted sign-in page. */
export interface AuthBrowser {
  redirectUri: string;
  /** Resolves to the redirect URL, or to null if the user closes the page. */
  openAuthSession(authorizationUrl: string): Promise<string | null>;
  /** Resolves to the URL that launched the app process, if there is one. */
  getLaunchUrl(): Promise<string | null>;
}
