/** Runs the API, the worker, Metro and the preview until one exits or Ctrl-C. */
import concurrently from 'concurrently';

import { waitForServer } from '../dev/processes/childProcesses';

const API_URL = 'http://localhost:8000';
const PREVIEW_URL = 'http://localhost:5173';

async function printAddresses(): Promise<void> {
  await Promise.all([`${API_URL}/health`, PREVIEW_URL].map(waitForServer));
  console.log(`
  Platen is running. Ctrl-C stops everything.

  Preview  ${PREVIEW_URL}  (Sign in, then choose a sample account)
  API      ${API_URL}  (its mail is printed here)
  Phone    npm run android, or npm run ios
`);
}

const { result } = concurrently(
  [
    {
      name: 'api',
      command: 'scripts/run-in-server python -m dev serve --port 8000',
    },
    { name: 'worker', command: 'scripts/run-in-server python -m dev worker' },
    { name: 'metro', command: 'react-native start --no-interactive' },
    { name: 'preview', command: 'vite dev/preview' },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);

void printAddresses();
// concurrently has already printed the output and exit code of each command.
result.then(
  () => process.exit(0),
  () => process.exit(1),
);
