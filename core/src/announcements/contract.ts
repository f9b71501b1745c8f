export const announcementsContract = {};
