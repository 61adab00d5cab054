export function useGroupEffects(): void {}
