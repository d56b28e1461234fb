import { ReadOnlyChatsScreen } from '../../screens/main/ReadOnlyChatsScreen';
import { LinkTeenScreen } from '../../screens/parent/LinkTeenScreen';
import { ParentHomeScreen } from '../../screens/parent/ParentHomeScreen';
import { RestrictionsScreen } from '../../screens/parent/RestrictionsScreen';
import type { ScreenGroup } from './screenGroup';

export const parentScreens: ScreenGroup = {
  ParentHome: { component: ParentHomeScreen },
  LinkTeen: { component: LinkTeenScreen },
  Restrictions: { component: RestrictionsScreen, isAllowedWhenLocked: true },
  ReadOnlyChats: { component: ReadOnlyChatsScreen, isAllowedWhenLocked: true },
};
