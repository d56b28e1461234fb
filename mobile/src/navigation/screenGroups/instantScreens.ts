import type { ScreenGroup } from './screenGroup';

export const instantScreens: ScreenGroup = {};
