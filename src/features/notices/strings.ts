export const noticesStrings = {} as const;
