/** English text of the tab bar. */
export const navigation = {
  MyTasks: 'My Tasks',
  Available: 'Available',
  Team: 'Team',
  Printers: 'Printers',
  History: 'History',
} as const;
