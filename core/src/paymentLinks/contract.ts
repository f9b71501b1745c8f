export const paymentLinksContract = {};
