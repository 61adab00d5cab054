export const liveSessionStrings = {} as const;
