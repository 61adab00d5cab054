export * from './dimensions';
export * from './inputColors';
export * from './palettes';
export * from './typeStyles';
export * from './usePalette';
