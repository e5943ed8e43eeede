/** English text of the admin feature. */
export const admin = {} as const;
