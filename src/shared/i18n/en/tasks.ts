/** English text of the tasks feature. */
export const tasks = {} as const;
