export { renderScene } from './renderScene';
export { SCENE_NAMES, type SceneName } from './sceneCatalog';
