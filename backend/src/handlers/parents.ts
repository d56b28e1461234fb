import type { RoutePlugin } from './routePlugin';

export const registerParentRoutes: RoutePlugin = async () => {};
