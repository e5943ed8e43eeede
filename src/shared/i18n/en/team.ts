/** English text of the team feature. */
export const team = {} as const;
