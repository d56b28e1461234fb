import type { RoutePlugin } from './routePlugin';

export const registerLimitRoutes: RoutePlugin = async () => {};
