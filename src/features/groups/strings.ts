export const groupsStrings = {} as const;
