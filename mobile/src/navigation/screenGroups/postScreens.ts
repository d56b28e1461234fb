import type { ScreenGroup } from './screenGroup';

export const postScreens: ScreenGroup = {};
