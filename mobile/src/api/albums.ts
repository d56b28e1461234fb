import type {
  Album,
  AlbumItem,
  CreateAlbumInput,
} from '@sameroll/contracts/albums';
import type { QueryClient } from '@tanstack/react-query';

import type { HttpClient } from './httpClient';
import { createListQuery, createPagedQuery } from './pages';
import { PERSISTED_QUERY_OPTIONS } from './queryClient';
import { reloadQueries } from './reloadQueries';

const ALBUMS_QUERY_KEY = ['albums'];

function getItemsQueryKey(albumId: string) {
  return ['albumItems', albumId];
}

export function createAlbumsQuery(http: HttpClient) {
  return {
    ...createListQuery<Album>(http, ALBUMS_QUERY_KEY, '/albums'),
    ...PERSISTED_QUERY_OPTIONS,
  };
}

export function createAlbumItemsQuery(http: HttpClient, albumId: string) {
  return createPagedQuery<AlbumItem>(
    http,
    getItemsQueryKey(albumId),
    `/albums/${albumId}/snaps`,
  );
}

export async function reloadAlbum(
  queryClient: QueryClient,
  albumId: string,
): Promise<void> {
  await Promise.all([
    reloadQueries(queryClient, { queryKey: ALBUMS_QUERY_KEY }),
    reloadQueries(queryClient, { queryKey: getItemsQueryKey(albumId) }),
  ]);
}

export async function createAlbum(
  http: HttpClient,
  input: CreateAlbumInput,
): Promise<Album> {
  return (await http.post<Album>('/albums', input)).data;
}

export async function renameAlbum(
  http: HttpClient,
  albumId: string,
  name: string,
): Promise<void> {
  await http.patch(`/albums/${albumId}`, { name });
}

export async function deleteAlbum(
  http: HttpClient,
  albumId: string,
): Promise<void> {
  await http.delete(`/albums/${albumId}`);
}

export async function addAlbumMembers(
  http: HttpClient,
  albumId: string,
  memberIds: string[],
): Promise<void> {
  await http.post(`/albums/${albumId}/members`, { memberIds });
}

export async function removeAlbumMember(
  http: HttpClient,
  albumId: string,
  userId: string,
): Promise<void> {
  await http.delete(`/albums/${albumId}/members/${userId}`);
}

export async function addAlbumSnap(
  http: HttpClient,
  albumId: string,
  snapId: string,
): Promise<AlbumItem> {
  return (await http.put<AlbumItem>(`/albums/${albumId}/snaps/${snapId}`, {}))
    .data;
}

export async function removeAlbumSnap(
  http: HttpClient,
  albumId: string,
  snapId: string,
): Promise<void> {
  await http.delete(`/albums/${albumId}/snaps/${snapId}`);
}

export async function removeHiddenAlbumMembers(
  http: HttpClient,
  albumId: string,
): Promise<void> {
  await http.delete(`/albums/${albumId}/hidden-members`);
}
