/** English text of the navigation feature. */
export const navigation = {} as const;
