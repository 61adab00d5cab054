export * from './measures';
export * from './palettes';
export * from './typeStyles';
export * from './usePalette';
