import type { RoutePlugin } from './routePlugin';

export const registerSocketRoutes: RoutePlugin = async () => {};
