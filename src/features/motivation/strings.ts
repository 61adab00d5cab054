export const motivationStrings = {} as const;
