export const challengesStrings = {} as const;
