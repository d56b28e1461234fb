import type { ScreenGroup } from './screenGroup';

export const chatScreens: ScreenGroup = {};
