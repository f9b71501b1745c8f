export const doubtsContract = {};
