export const students = {
  invalidPhone: 'Enter a 10-digit number, or start with + and the country code',
  activity: { updated: 'Changed the details of {{student}}' },
};
