import { SetupError } from '../../server/src/settings';
import { startDevServer } from './startDevServer';

try {
  await startDevServer();
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
