/** English text of the printers feature. */
export const printers = {} as const;
