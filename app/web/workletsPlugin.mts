import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

/** Compiles the chart library's worklets, which it publishes uncompiled and Metro's Babel compiles for phones. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: { id: /react-native-wagmi-charts\/lib\/module\/.+\.js$/ },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          parserOpts: { plugins: ['jsx'] },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return { code: result?.code ?? source, map: null };
      },
    },
  };
}
