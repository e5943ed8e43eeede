/** English text of the photos feature. */
export const photos = {} as const;
