export const cloud = {};
