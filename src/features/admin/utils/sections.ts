/** The four kinds of record that an admin manages, with their icons and routes. */
import type { IconName } from '../../../shared/components';
import type { StackRoutes } from '../../../shared/navigation/routes';

export const SECTION_NAMES = [
  'printers',
  'kiosks',
  'users',
  'intakeKeys',
] as const;

export type SectionName = (typeof SECTION_NAMES)[number];
export type EditableSectionName = Exclude<SectionName, 'intakeKeys'>;

type Section = {
  icon: IconName;
  listRoute: keyof StackRoutes;
  formRoute: keyof StackRoutes;
};

export const ADMIN_SECTIONS = {
  printers: {
    icon: 'printer-outline',
    listRoute: 'AdminPrinters',
    formRoute: 'AdminPrinterForm',
  },
  kiosks: {
    icon: 'map-marker-outline',
    listRoute: 'AdminKiosks',
    formRoute: 'AdminKioskForm',
  },
  users: {
    icon: 'account-group-outline',
    listRoute: 'AdminUsers',
    formRoute: 'AdminUserForm',
  },
  intakeKeys: {
    icon: 'key-outline',
    listRoute: 'AdminIntakeKeys',
    formRoute: 'AdminIntakeKeyForm',
  },
} as const satisfies Record<SectionName, Section>;
