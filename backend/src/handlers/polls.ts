import type { RoutePlugin } from './routePlugin';

export const registerPollRoutes: RoutePlugin = async () => {};
