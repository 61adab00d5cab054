export function useProfileEffects(): void {}
