export { findRunningBatches, getClass, listClasses, loadTimetable, type ClassDetails } from './readTimetable';
export { buildExtraPlan, storeClassPlan } from './storeClassPlan';
export { describeClass, formatClassStart } from './views';
