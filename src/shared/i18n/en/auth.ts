/** English text of the auth feature. */
export const auth = {} as const;
