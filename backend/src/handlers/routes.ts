import { registerAccountRoutes } from './account';
import { registerAlbumRoutes } from './albums';
import { registerAuthRoutes } from './auth';
import { registerBlockRoutes } from './blocks';
import { registerBoostRoutes } from './boosts';
import { registerChatRoutes } from './chats';
import { registerCommentRoutes } from './comments';
import { registerFriendRequestRoutes } from './friendRequests';
import { registerFriendRoutes } from './friends';
import { registerGameRoutes } from './games';
import { registerHealthRoutes } from './health';
import { registerInstantRoutes } from './instants';
import { registerLimitRoutes } from './limits';
import { registerMediaRoutes } from './media';
import { registerMessageRoutes } from './messages';
import { registerNotificationRoutes } from './notifications';
import { registerParentRoutes } from './parents';
import { registerPollRoutes } from './polls';
import { registerPostRoutes } from './posts';
import { registerProfileRoutes } from './profile';
import { registerReportRoutes } from './reports';
import { registerSnapRoutes } from './snaps';
import { registerSocketRoutes } from './socket';
import { registerUploadRoutes } from './uploads';
import { registerUserRoutes } from './users';
import { registerWorkoutRoutes } from './workouts';
import type { RoutePlugin } from './routePlugin';

export const ROUTE_PLUGINS: RoutePlugin[] = [
  registerAccountRoutes,
  registerAlbumRoutes,
  registerAuthRoutes,
  registerBlockRoutes,
  registerBoostRoutes,
  registerChatRoutes,
  registerCommentRoutes,
  registerFriendRequestRoutes,
  registerFriendRoutes,
  registerGameRoutes,
  registerHealthRoutes,
  registerInstantRoutes,
  registerLimitRoutes,
  registerMediaRoutes,
  registerMessageRoutes,
  registerNotificationRoutes,
  registerParentRoutes,
  registerPollRoutes,
  registerPostRoutes,
  registerProfileRoutes,
  registerReportRoutes,
  registerSnapRoutes,
  registerSocketRoutes,
  registerUploadRoutes,
  registerUserRoutes,
  registerWorkoutRoutes,
];
