export const feedStrings = {} as const;
