export const onboardingStrings = {} as const;
