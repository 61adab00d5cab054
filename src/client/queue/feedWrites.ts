export const feedWrites = {};
