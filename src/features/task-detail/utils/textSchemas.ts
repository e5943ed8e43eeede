/** Rules for the text of a note, a resolution and a cancel reason. */
import { z } from 'zod';

import { t } from '../../../shared/i18n';
import { createTextSchema } from '../../../shared/utils/textSchema';

const MAX_TEXT_LENGTH = 1000;
const MIN_RESOLUTION_LENGTH = 5;

const textSchema = createTextSchema(MAX_TEXT_LENGTH);

export const noteSchema = z.object({
  text: textSchema.min(1, t('taskDetail.note.required')),
});

export const resolutionSchema = z.object({
  text: textSchema.min(
    MIN_RESOLUTION_LENGTH,
    t('taskDetail.complete.tooShort', { min: MIN_RESOLUTION_LENGTH }),
  ),
});

export const cancelReasonSchema = z.object({ text: textSchema });

export type TextSchema = typeof noteSchema;
