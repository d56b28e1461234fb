import type { ScreenGroup } from './screenGroup';

export const workoutScreens: ScreenGroup = {};
