import { mergeConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';
import baseConfig from './vite.config.mts';

export default mergeConfig(baseConfig, { plugins: [compression({ include: /assets\/.*\.(m?js|css)$/ })] });
