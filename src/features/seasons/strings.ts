export const seasonsStrings = {} as const;
