/** The typed translation function, ready for use as soon as it is imported. */
import { createInstance } from 'i18next';

import { toApiError } from '../api/apiError';
import { englishCatalog } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishCatalog };
  }
}

// Hermes has no Intl.PluralRules. i18next then applies its built-in one/other
// rule, which is correct for English; another language needs a polyfill.
const i18n = createInstance({
  lng: 'en',
  resources: { en: { translation: englishCatalog } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt them.
  interpolation: { escapeValue: false },
});
void i18n.init();

export const { t } = i18n;

/** Returns the user-facing text for any thrown value. */
export function getErrorMessage(error: unknown): string {
  return t(`errors.${toApiError(error).code}`);
}
