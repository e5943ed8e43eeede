/** English text of the task detail feature. */
export const taskDetail = {} as const;
