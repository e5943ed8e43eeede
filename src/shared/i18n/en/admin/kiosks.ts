/** English text of the admin's kiosk list and form. */
export const kiosks = {
  title: 'Kiosks',
  search: 'Name or location',
  loadFailed: 'Could not load kiosks',
  empty: {
    title: 'No kiosks yet',
    message:
      'Add the places where your printers stand, so technicians can find them.',
  },
  add: 'Add kiosk',
  new: 'New kiosk',
  edit: 'Edit kiosk',
  added: 'Kiosk added',
  deleted: 'Kiosk deleted',
  removed: 'This kiosk was deleted',
  keyCount_one: '{{count}} key',
  keyCount_other: '{{count}} keys',
  namePlaceholder: 'What your team calls it',
  location: {
    label: 'Location',
    placeholder: 'Building, floor or room',
    hint: 'Shown on every task for its printers.',
    required: 'Enter a location.',
  },
  notes: {
    label: 'Notes',
    placeholder: 'Opening hours, who has the cabinet key',
  },
  delete: { title: 'Delete kiosk', description: 'Its printers are kept' },
  confirm: {
    title: 'Delete this kiosk?',
    message: 'Its location and notes are removed. You cannot undo this.',
    action: 'Delete',
  },
  detachedPrinters_one: '{{count}} printer is left without a kiosk',
  detachedPrinters_other: '{{count}} printers are left without a kiosk',
  revokedKeys_one: '{{count}} intake key is revoked',
  revokedKeys_other: '{{count}} intake keys are revoked',
} as const;
