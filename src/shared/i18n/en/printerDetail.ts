/** English text of the printer detail feature. */
export const printerDetail = {} as const;
