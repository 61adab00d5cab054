export const space = { x1: 4, x2: 8, x3: 12, x4: 16, x5: 20, x6: 24, x8: 32, x12: 48 } as const;

export const radii = {
  small: 12,
  field: 16,
  bubble: 20,
  panel: 24,
  sheet: 28,
  hero: 32,
  capsule: 999,
} as const;

export const GUTTER = space.x5;
export const MIN_TOUCH_SIZE = 44;
export const SPRING_CONFIG = { damping: 22, stiffness: 280, mass: 0.8 };
