export function useMotivationEffects(): void {}
