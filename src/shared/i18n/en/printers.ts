/** English text of the Printers tab. */
export const printers = {
  title: 'Printers',
  printerCount_one: '{{count, number}} printer',
  printerCount_other: '{{count, number}} printers',
  atKiosks_one: '{{printers}} at {{count, number}} kiosk',
  atKiosks_other: '{{printers}} at {{count, number}} kiosks',
  openIssues_one: '{{count}} open issue',
  openIssues_other: '{{count}} open issues',
  scan: 'Scan a printer’s label',
  loadFailed: 'Could not load printers',
  noMatch: 'No printer matches',
  sections: {
    attention: 'Needs attention',
    other: 'Other printers',
    inService: 'In service',
    retired: 'Retired',
  },
  empty: {
    title: 'No printers yet',
    message: 'Printers appear here once an administrator adds them.',
    adminMessage: 'Add your first printer to track its issues and supplies.',
    add: 'Add printer',
  },
  unknownCode: {
    title: 'No printer has this serial',
    message: 'Try another code on the label.',
    offlineMessage: 'You are offline, so a newer printer may be missing.',
    search: 'Search printers',
  },
} as const;
