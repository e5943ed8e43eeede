/** The app's requests share an AbortSignal, and Node warns above 10 listeners. */
import { setMaxListeners } from 'node:events';

setMaxListeners(100);
