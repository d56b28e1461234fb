import { DevelopingView } from '../../features/camera/components/DevelopingView';
import { useDrafts } from '../../features/camera/hooks/useDrafts';
import { useEnabledChatKinds } from '../../features/chats/hooks/useChats';
import type { ScreenProps } from '../../navigation/routes/rootRoutes';
import { ThemeScope } from '../../theme/ThemeScope';

export function DevelopingScreen({ route }: ScreenProps<'Developing'>) {
  const { snapId, destination } = route.params;
  const draft = useDrafts().find(candidate => candidate.snapId === snapId);
  const enabledChatKinds = useEnabledChatKinds();
  const isChatDisabled =
    destination?.kind === 'chat' && !enabledChatKinds[destination.chatKind];

  // The draft is deleted just before this screen closes.
  return draft ? (
    <ThemeScope isAlwaysDark>
      <DevelopingView
        key={snapId}
        draft={draft}
        destination={isChatDisabled ? undefined : destination}
      />
    </ThemeScope>
  ) : null;
}
