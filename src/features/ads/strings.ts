export const adsStrings = {} as const;
