/** English text of the history feature. */
export const history = {} as const;
