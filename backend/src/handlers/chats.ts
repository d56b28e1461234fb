import type { RoutePlugin } from './routePlugin';

export const registerChatRoutes: RoutePlugin = async () => {};
