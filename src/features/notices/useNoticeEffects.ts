export function useNoticeEffects(): void {}
