export const parentsContract = {};
