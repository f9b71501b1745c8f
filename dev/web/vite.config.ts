import { fileURLToPath } from 'node:url';
import { mergeConfig } from 'vite';
import productionConfig from '../../app/web/vite.config.mts';

export default mergeConfig(productionConfig, {
  root: fileURLToPath(new URL('.', import.meta.url)),
  build: { outDir: '../../dist/dev-web' },
});
