export * from './dimensions';
export * from './palettes';
export * from './typeStyles';
export * from './usePalette';
