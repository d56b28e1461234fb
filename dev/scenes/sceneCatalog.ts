import { drawAuroraCabin } from './catalog/auroraCabin';
import { drawBeachSunset } from './catalog/beachSunset';
import { drawCafeTable } from './catalog/cafeTable';
import { drawCampfire } from './catalog/campfire';
import { drawCityDusk } from './catalog/cityDusk';
import { drawDesertDunes } from './catalog/desertDunes';
import { drawFerrisWheel } from './catalog/ferrisWheel';
import { drawHarborHouses } from './catalog/harborHouses';
import { drawHotAirBalloons } from './catalog/hotAirBalloons';
import { drawLighthouse } from './catalog/lighthouse';
import { drawMistyForest } from './catalog/mistyForest';
import { drawMountainLake } from './catalog/mountainLake';
import { drawNeonStreet } from './catalog/neonStreet';
import { drawPoppyField } from './catalog/poppyField';
import { drawSwimmingPool } from './catalog/swimmingPool';

const PORTRAIT = { width: 300, height: 400 };
const LANDSCAPE = { width: 400, height: 300 };

/** Each scene's size in scene units and its drawing function. This module does not load Skia. */
export const SCENES = {
  mountainLake: { ...PORTRAIT, drawContent: drawMountainLake },
  beachSunset: { ...PORTRAIT, drawContent: drawBeachSunset },
  neonStreet: { ...PORTRAIT, drawContent: drawNeonStreet },
  cafeTable: { ...PORTRAIT, drawContent: drawCafeTable },
  mistyForest: { ...PORTRAIT, drawContent: drawMistyForest },
  cityDusk: { ...PORTRAIT, drawContent: drawCityDusk },
  campfire: { ...PORTRAIT, drawContent: drawCampfire },
  hotAirBalloons: { ...PORTRAIT, drawContent: drawHotAirBalloons },
  poppyField: { ...PORTRAIT, drawContent: drawPoppyField },
  harborHouses: { ...PORTRAIT, drawContent: drawHarborHouses },
  ferrisWheel: { ...PORTRAIT, drawContent: drawFerrisWheel },
  swimmingPool: { ...PORTRAIT, drawContent: drawSwimmingPool },
  desertDunes: { ...LANDSCAPE, drawContent: drawDesertDunes },
  lighthouse: { ...LANDSCAPE, drawContent: drawLighthouse },
  auroraCabin: { ...LANDSCAPE, drawContent: drawAuroraCabin },
};

export type SceneName = keyof typeof SCENES;

export const SCENE_NAMES = Object.keys(SCENES) as SceneName[];
