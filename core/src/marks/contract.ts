export const marksContract = {};
