import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

/** Runs the worklets Babel plugin on the app's source, as Metro does. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'sameroll:worklets',
    transform: {
      filter: {
        id: /\/mobile\/src\/.*\.tsx?$/,
        code: /worklet|react-native-(reanimated|gesture-handler)/,
      },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        });
        return {
          code: result?.code ?? source,
          map: JSON.stringify(result?.map),
        };
      },
    },
  };
}
