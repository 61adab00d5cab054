export function useWeightEffects(): void {}
