import type { RoutePlugin } from './routePlugin';

export const registerAlbumRoutes: RoutePlugin = async () => {};
