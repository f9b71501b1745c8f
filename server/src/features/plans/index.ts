export { runSetPlanCommand } from './runSetPlanCommand';
