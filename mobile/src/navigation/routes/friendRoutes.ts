type FriendsTabName = 'friends' | 'requests' | 'best' | 'find';

export type FriendRoutes = {
  Friends: { tab: FriendsTabName } | undefined;
};
