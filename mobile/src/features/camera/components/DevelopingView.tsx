import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';

import { RoundButton } from '../../../components/RoundButton';
import { ScreenFrame } from '../../../components/ScreenFrame';
import { ScrollBody } from '../../../components/ScrollBody';
import { SectionLabel } from '../../../components/SectionLabel';
import { StatusMessage } from '../../../components/StatusMessage';
import { TitleBar } from '../../../components/TitleBar';
import { useAccount } from '../../../context/AccountContext';
import type { CaptureDestination, Draft } from '../../../offline/DraftStore';
import { CaptionChips } from '../../captions/components/CaptionChips';
import { useDraftFiltering } from '../hooks/useDraftFiltering';
import { useDiscardDraft } from '../hooks/useDiscardDraft';
import { describeDestination } from '../lib/describeDestination';
import { BackgroundGlow } from './BackgroundGlow';
import { DevelopingPrint } from './DevelopingPrint';
import { DevelopingProgress } from './DevelopingProgress';
import { DraftActions } from './DraftActions';

export function DevelopingView({
  draft,
  destination,
}: {
  draft: Draft;
  destination?: CaptureDestination;
}) {
  const { draftStore } = useAccount();
  const {
    photo,
    progress,
    remainingSeconds,
    isComplete,
    hasFailed,
    retryFilter,
  } = useDraftFiltering(draft);
  const confirmDiscard = useDiscardDraft(draft.snapId);

  const header = (
    <TitleBar
      variant="centered"
      title={isComplete || hasFailed ? 'Your snap' : 'Developing…'}
      subtitle={destination && describeDestination(destination)}
      leading={
        <RoundButton icon={X} label="Discard snap" onPress={confirmDiscard} />
      }
    />
  );

  if (hasFailed) {
    return (
      <ScreenFrame header={header}>
        <ScrollBody>
          <StatusMessage
            isError
            icon={CircleAlert}
            title="Couldn't develop this snap"
            description="Your photo is safe. Check that your phone has free space."
            action={{ title: 'Try again', onPress: retryFilter }}
          />
        </ScrollBody>
      </ScreenFrame>
    );
  }

  return (
    <ScreenFrame
      header={header}
      footer={
        <DraftActions
          photo={isComplete ? photo : null}
          destination={destination}
        />
      }
    >
      <BackgroundGlow />
      <ScrollBody>
        <DevelopingPrint
          photo={photo}
          progress={progress}
          isComplete={isComplete}
        />
        <DevelopingProgress
          progress={progress}
          remainingSeconds={remainingSeconds}
          isComplete={isComplete}
        />
        {!destination && draft.captionSuggestions.length > 0 && (
          <>
            <SectionLabel title="Caption ideas" />
            <CaptionChips
              suggestions={draft.captionSuggestions}
              caption={draft.caption}
              onChange={caption =>
                draftStore.storePostForm(draft.snapId, { caption })
              }
            />
          </>
        )}
      </ScrollBody>
    </ScreenFrame>
  );
}
