/** The fields and validation rules of the admin forms. */
import { z } from 'zod';

import type { Role } from '../../../shared/api/types';
import { t } from '../../../shared/i18n';
import { createTextSchema } from '../../../shared/utils/textSchema';

const MAX_NAME_LENGTH = 80;
const MAX_SERIAL_LENGTH = 64;
const MAX_LOCATION_LENGTH = 120;
const MAX_NOTES_LENGTH = 500;
const MAX_EMAIL_LENGTH = 254;

export const ROLES = [
  'technician',
  'lead',
  'admin',
] as const satisfies readonly Role[];
export const KEY_SCOPES = ['kiosk', 'organization'] as const;

const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(
  1,
  t('admin.name.required'),
);

export const printerFormSchema = z.object({
  name: nameSchema,
  model: createTextSchema(MAX_NAME_LENGTH).min(
    1,
    t('admin.printers.model.required'),
  ),
  serial: createTextSchema(MAX_SERIAL_LENGTH).min(
    1,
    t('admin.printers.serial.required'),
  ),
  kioskId: z.string().nullable(),
});

export const kioskFormSchema = z.object({
  name: nameSchema,
  location: createTextSchema(MAX_LOCATION_LENGTH).min(
    1,
    t('admin.kiosks.location.required'),
  ),
  notes: createTextSchema(MAX_NOTES_LENGTH),
});

// The email cannot be edited, and the server has already accepted it.
export const editUserFormSchema = z.object({
  displayName: nameSchema,
  email: z.string(),
  role: z.enum(ROLES),
});

export const newUserFormSchema = editUserFormSchema.extend({
  email: createTextSchema(MAX_EMAIL_LENGTH)
    .toLowerCase()
    .pipe(z.email(t('admin.users.email.invalid'))),
});

export const intakeKeyFormSchema = z
  .object({
    name: nameSchema,
    scope: z.enum(KEY_SCOPES),
    kioskId: z.string().nullable(),
  })
  .refine(
    ({ scope, kioskId }) => scope === 'organization' || kioskId !== null,
    {
      path: ['kioskId'],
      error: t('admin.kioskPicker.required'),
    },
  );

export type PrinterFormValues = z.infer<typeof printerFormSchema>;
export type KioskFormValues = z.infer<typeof kioskFormSchema>;
export type UserFormValues = z.infer<typeof editUserFormSchema>;
