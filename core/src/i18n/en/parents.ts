export const parents = {};
