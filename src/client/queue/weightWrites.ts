export const weightWrites = {};
