export const paymentLinksRoutes = {};
