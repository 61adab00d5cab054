export interface Entitlements {
  isPremium(): Promise<boolean>;
}

/** The app sells nothing, so no account is premium and no feature asks. */
export const freeEntitlements: Entitlements = { isPremium: async () => false };
