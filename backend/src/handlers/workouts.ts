import type { RoutePlugin } from './routePlugin';

export const registerWorkoutRoutes: RoutePlugin = async () => {};
