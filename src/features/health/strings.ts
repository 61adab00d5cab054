export const healthStrings = {} as const;
