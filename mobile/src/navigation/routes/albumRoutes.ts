export type AlbumRoutes = {
  AlbumDetail: { albumId: string };
  /** With albumId, the album gets that id and the screen returns to its caller. Otherwise it opens the album. */
  NewAlbum: { albumId: string } | undefined;
  RenameAlbum: { albumId: string; name: string };
};
