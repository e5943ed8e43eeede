/** English words and moment format patterns for dates and times. */
export const time = {
  today: 'today',
  tomorrow: 'tomorrow',
  yesterday: 'yesterday',
  justNow: 'Just now',
  minutesAgo: '{{count}} min ago',
  dayAndTime: '{{day}}, {{time}}',
  due: 'Due {{time}}',
  overdue: 'Overdue · due {{time}}',
  noDueDate: 'No due date',
  patterns: {
    date: 'MMM D',
    dateWithYear: 'MMM D, YYYY',
  },
} as const;
