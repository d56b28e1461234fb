import type { RoutePlugin } from './routePlugin';

export const registerReportRoutes: RoutePlugin = async () => {};
