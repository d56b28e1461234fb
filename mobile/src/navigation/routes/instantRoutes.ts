export type InstantRoutes = {
  InstantViewer: { instantId: string };
};
