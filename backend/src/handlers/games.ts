import type { RoutePlugin } from './routePlugin';

export const registerGameRoutes: RoutePlugin = async () => {};
