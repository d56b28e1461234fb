import { fromByteArray } from 'base64-js';

import type { PhotoSource } from '../../fakes/FakeCamera';
import { renderScene, type SceneName } from '../../scenes';

export const DEFAULT_SCENE_NAME: SceneName = 'mountainLake';
const SCENE_WIDTH = 810;

/** Renders the scene once, when the camera first needs it. */
export function createSceneSource(name: SceneName): PhotoSource {
  let base64: string | undefined;
  return () => (base64 ??= renderScene(name, SCENE_WIDTH));
}

/** The camera delivers the bytes of file unchanged, with their orientation and metadata. */
export async function createFileSource(file: File): Promise<PhotoSource> {
  const base64 = fromByteArray(new Uint8Array(await file.arrayBuffer()));
  return () => base64;
}
