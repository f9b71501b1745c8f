export { getClass, listClasses, listStaffClasses, loadTimetable, type ClassDetails } from './readTimetable';
export { buildExtraPlan, storeClassPlan } from './storeClassPlan';
export { addStudentCounts, describeClass, formatClassStart } from './views';
