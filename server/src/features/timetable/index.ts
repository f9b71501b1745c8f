export {
  findRunningBatches,
  getClassPlan,
  listClasses,
  loadTimetable,
  type ClassDetails,
} from './readTimetable';
export { buildExtraPlan, storeClassPlan } from './storeClassPlan';
export { describeClass, formatClassStart } from './views';
