/** The session's tokens, held in memory and in secure storage. */
import { z } from 'zod';

import { getPlatformAdapters } from '../platform/platformAdapters';

export const TOKENS_STORAGE_KEY = 'platen.tokens';

const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});

export type Tokens = z.infer<typeof tokensSchema>;

let currentTokens: Tokens | null = null;

export function getTokens(): Tokens | null {
  return currentTokens;
}

export async function loadTokens(): Promise<Tokens | null> {
  const { secureStorage } = getPlatformAdapters();
  const json = await secureStorage.getItem(TOKENS_STORAGE_KEY);
  currentTokens = json === null ? null : tokensSchema.parse(JSON.parse(json));
  return currentTokens;
}

export async function saveTokens(tokens: Tokens): Promise<void> {
  currentTokens = tokens;
  const { secureStorage } = getPlatformAdapters();
  await secureStorage.setItem(TOKENS_STORAGE_KEY, JSON.stringify(tokens));
}

export async function clearTokens(): Promise<void> {
  currentTokens = null;
  await getPlatformAdapters().secureStorage.removeItem(TOKENS_STORAGE_KEY);
}
