export type AlbumRoutes = {
  AlbumDetail: { albumId: string };
};
