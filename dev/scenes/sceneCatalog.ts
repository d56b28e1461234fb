import { drawMountainLake } from './catalog/mountainLake';

const PORTRAIT = { width: 300, height: 400 };

/** Each scene's size in scene units and its drawing function. This module does not load Skia. */
export const SCENES = {
  mountainLake: { ...PORTRAIT, drawContent: drawMountainLake },
};

export type SceneName = keyof typeof SCENES;

export const SCENE_NAMES = Object.keys(SCENES) as SceneName[];
