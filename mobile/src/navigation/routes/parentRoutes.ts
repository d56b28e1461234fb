export type ParentRoutes = {
  ParentHome: undefined;
  LinkTeen: undefined;
  Restrictions: undefined;
  ReadOnlyChats: undefined;
};
