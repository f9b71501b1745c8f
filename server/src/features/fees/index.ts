export { getTotalDuesInr } from './dues';
