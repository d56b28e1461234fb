import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AlbumRoutes } from './albumRoutes';
import type { AuthRoutes } from './authRoutes';
import type { CaptureRoutes } from './captureRoutes';
import type { ChatRoutes } from './chatRoutes';
import type { FriendRoutes } from './friendRoutes';
import type { InstantRoutes } from './instantRoutes';
import type { NotificationRoutes } from './notificationRoutes';
import type { ParentRoutes } from './parentRoutes';
import type { PostRoutes } from './postRoutes';
import type { SettingsRoutes } from './settingsRoutes';
import type { WorkoutRoutes } from './workoutRoutes';

export type TabRoutes = {
  Feed: undefined;
  Journal: undefined;
  Camera: undefined;
  Chats: undefined;
  Swap: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
} & AuthRoutes &
  AlbumRoutes &
  CaptureRoutes &
  ChatRoutes &
  FriendRoutes &
  InstantRoutes &
  NotificationRoutes &
  ParentRoutes &
  PostRoutes &
  SettingsRoutes &
  WorkoutRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;
