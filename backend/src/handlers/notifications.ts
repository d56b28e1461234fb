import type { RoutePlugin } from './routePlugin';

export const registerNotificationRoutes: RoutePlugin = async () => {};
