import { Skia } from '@shopify/react-native-skia';

import { runInDisposalScope } from '../../mobile/src/features/film/lib/disposalScope';
import { encodeJpeg } from '../../mobile/src/features/film/lib/skiaImage';
import { ScenePainter } from './drawing/ScenePainter';
import { SCENES, type SceneName } from './sceneCatalog';

/** Draws a scene width pixels wide and returns it as a base64 JPEG. */
export function renderScene(name: SceneName, width: number): string {
  const scene = SCENES[name];
  const height = Math.round((width * scene.height) / scene.width);
  return runInDisposalScope(trackObject => {
    const surface = trackObject(Skia.Surface.Make(width, height));
    scene.drawContent(
      new ScenePainter(surface, trackObject, scene.width, scene.height),
    );
    return encodeJpeg(trackObject(surface.makeImageSnapshot())).base64;
  });
}
