import type { RoutePlugin } from './routePlugin';

export const registerAccountRoutes: RoutePlugin = async () => {};
