import type { HttpClient } from './httpClient';

export async function removeHiddenAlbumMembers(
  http: HttpClient,
  albumId: string,
): Promise<void> {
  await http.delete(`/albums/${albumId}/hidden-members`);
}

export async function removeHiddenGroupMembers(
  http: HttpClient,
  chatId: string,
): Promise<undefined> {
  await http.delete(`/chats/${chatId}/hidden-members`);
}
