/** The preview's query parameters, such as `?cameraPermission=blocked`. */
import { z } from 'zod';

const permissionSchema = z
  .enum(['granted', 'denied', 'blocked'])
  .default('granted');

export const previewSettingsSchema = z.object({
  apiUrl: z.url().default('http://localhost:8000'),
  cameraPermission: permissionSchema,
  /** The user's answer when the app requests a `denied` camera permission. */
  cameraRequestResult: permissionSchema,
  cameraState: z.enum(['working', 'failing']).default('working'),
  pushPermission: permissionSchema,
  /** Makes the photo picker return this result without opening. */
  photoResult: z
    .enum(['picked', 'permission_denied', 'unavailable'])
    .optional(),
});

export type PreviewSettings = z.output<typeof previewSettingsSchema>;
