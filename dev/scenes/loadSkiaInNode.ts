import { createRequire, Module } from 'node:module';

import type * as FilmFilterModule from '../../mobile/src/features/film/lib/applyFilmFilter';
import type * as SkiaImageModule from '../../mobile/src/features/film/lib/skiaImage';
import type * as RenderSceneModule from './renderScene';
import type { SceneName } from './sceneCatalog';

const SKIA_PACKAGE = '@shopify/react-native-skia';

const requireModule = createRequire(import.meta.url);

/** The app's Skia code, with JPEG buffers for input and output. */
export interface NodeRenderer {
  renderScene(name: SceneName, width: number): Buffer;
  applyFilmFilter(encodedImage: Buffer, grainSeed: number): Buffer;
}

/**
 * Loads the scenes and the app's film filter in a tsx script. The Skia package's main entry needs
 * React Native, so its headless build, the same API on CanvasKit, is registered in its place first.
 */
export async function loadSkiaInNode(): Promise<NodeRenderer> {
  await requireModule(
    `${SKIA_PACKAGE}/lib/commonjs/web/LoadSkiaWeb`,
  ).LoadSkiaWeb();
  const headlessSkia = requireModule(`${SKIA_PACKAGE}/lib/commonjs/headless`);
  const skiaModule = new Module(requireModule.resolve(SKIA_PACKAGE));
  skiaModule.exports = { ...headlessSkia, ...headlessSkia.getSkiaExports() };
  skiaModule.loaded = true;
  requireModule.cache[skiaModule.id] = skiaModule;

  const { renderScene }: typeof RenderSceneModule =
    requireModule('./renderScene');
  const { applyFilmFilter }: typeof FilmFilterModule = requireModule(
    '../../mobile/src/features/film/lib/applyFilmFilter',
  );
  const { transformEncodedImage }: typeof SkiaImageModule = requireModule(
    '../../mobile/src/features/film/lib/skiaImage',
  );

  return {
    renderScene: (name, width) =>
      Buffer.from(renderScene(name, width), 'base64'),
    applyFilmFilter(encodedImage, grainSeed) {
      const { base64 } = transformEncodedImage(
        encodedImage.toString('base64'),
        image => applyFilmFilter(image, grainSeed),
      );
      return Buffer.from(base64, 'base64');
    },
  };
}
