/** English text of the settings feature. */
export const settings = {} as const;
