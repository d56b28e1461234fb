export type ParentRoutes = {
  ParentHome: undefined;
};
