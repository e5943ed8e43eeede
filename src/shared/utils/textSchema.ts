/** The validation rule that every text field starts from. */
import { z } from 'zod';

import { t } from '../i18n';

/** Trims the text, then limits it to `maxLength` characters. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, t('common.tooLong', { count: maxLength }));
}
