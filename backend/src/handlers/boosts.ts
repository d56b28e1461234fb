import type { RoutePlugin } from './routePlugin';

export const registerBoostRoutes: RoutePlugin = async () => {};
