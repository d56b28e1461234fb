import type { ScreenGroup } from './screenGroup';

export const parentScreens: ScreenGroup = {};
