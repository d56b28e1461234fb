import type { RoutePlugin } from './routePlugin';

export const registerCommentRoutes: RoutePlugin = async () => {};
