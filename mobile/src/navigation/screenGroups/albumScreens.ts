import type { ScreenGroup } from './screenGroup';

export const albumScreens: ScreenGroup = {};
