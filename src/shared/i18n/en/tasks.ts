/** English text of My Tasks and Available Tasks. */
export const tasks = {
  loadFailed: 'Could not load tasks',
  filters: { status: 'Status', priority: 'Priority' },
  statistics: {
    active: 'Active',
    urgent: 'Urgent',
    overdue: 'Overdue',
    limit: 'of {{limit}}',
  },
  mine: {
    title: 'My Tasks',
    emptyTitle: 'No tasks assigned to you',
    emptyMessage: 'Tasks appear here as soon as they are assigned to you.',
    availableCount_one: '{{count}} task is available to take.',
    availableCount_other: '{{count}} tasks are available to take.',
    seeAvailable: 'See available tasks',
  },
  available: {
    title: 'Available Tasks',
    openCount: '{{count}} open',
    capacity: 'you can take {{count}} more',
    atLimit: 'you are at your limit',
    emptyTitle: 'No tasks to take',
    emptyMessage: 'New tasks appear here as soon as they are created.',
    seeMine: 'Go to My Tasks',
    offline: 'Connect to take a task',
    take: 'Take',
    takeTask: 'Take {{title}}',
    taken: 'Added to My Tasks',
    limitAdvice: 'Complete or release one of your tasks first.',
  },
} as const;
