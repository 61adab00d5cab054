// ./weight is omitted: only the weight module may import it.
export * from './accounts';
export * from './evidence';
export * from './exports';
export * from './feed';
export * from './goals';
export * from './groups';
export * from './images';
export * from './motivation';
export * from './rateLimits';
export * from './safety';
export * from './scores';
export * from './seasons';
export * from './teams';
