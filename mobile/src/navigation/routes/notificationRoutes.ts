export type NotificationRoutes = {
  Activity: undefined;
};
