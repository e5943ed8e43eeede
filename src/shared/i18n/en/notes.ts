/** English text of the notes feature. */
export const notes = {} as const;
