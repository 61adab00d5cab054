export const leaderboardStrings = {} as const;
