export const weightStrings = {} as const;
