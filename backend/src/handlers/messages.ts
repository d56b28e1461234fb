import type { RoutePlugin } from './routePlugin';

export const registerMessageRoutes: RoutePlugin = async () => {};
