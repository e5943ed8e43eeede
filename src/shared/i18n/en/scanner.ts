/** English text of the scanner feature. */
export const scanner = {} as const;
