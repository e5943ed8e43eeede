/** English text of the task form feature. */
export const taskForm = {} as const;
