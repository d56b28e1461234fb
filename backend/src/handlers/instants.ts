import type { RoutePlugin } from './routePlugin';

export const registerInstantRoutes: RoutePlugin = async () => {};
