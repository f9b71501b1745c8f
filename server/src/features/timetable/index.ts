export {
  buildRunningBatchFilter,
  getClass,
  listClasses,
  listStaffClasses,
  loadTimetable,
  type ClassDetails,
} from './readTimetable';
export { buildExtraPlan, storeClassPlan } from './storeClassPlan';
export { describeClass, formatClassStart } from './views';
