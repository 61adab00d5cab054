export function useFeedEffects(): void {}
