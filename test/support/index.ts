/** The harness of the app tests. See docs/development.md. */
export {
  launchApp,
  renderApp,
  restartApp,
  stopApp,
  waitForSynchronization,
} from './app';
export { setAppState } from './appState';
export { device } from './device';
export {
  disconnectNetwork,
  pickDate,
  reconnectNetwork,
  scanCode,
} from './deviceActions';
export { completeHostedPage, signInThroughHostedPage } from './hostedSignIn';
export { fillField, openTab, pressButton, pressControl } from './interactions';
export {
  createAccountWithoutMembership,
  createOrganization,
  createTeam,
  proxy,
} from './server';
