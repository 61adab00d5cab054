export const progressStrings = {} as const;
