import type { ScreenGroup } from './screenGroup';

export const notificationScreens: ScreenGroup = {};
