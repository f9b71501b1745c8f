export const timetableContract = {};
