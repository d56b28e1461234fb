import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { PillButton } from '../../components/PillButton';
import { QueryFallback } from '../../components/QueryFallback';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionLabel } from '../../components/SectionLabel';
import { SkeletonShape } from '../../components/SkeletonShape';
import { TitleBar } from '../../components/TitleBar';
import { useAccount } from '../../context/AccountContext';
import { useWorkoutDraftPhoto } from '../../features/camera/hooks/useDrafts';
import { useFinishDraft } from '../../features/camera/hooks/useFinishDraft';
import { suggestCaptions } from '../../features/captions/lib/suggestCaptions';
import { AudiencePicker } from '../../features/compose/components/AudiencePicker';
import { CaptionChipsField } from '../../features/compose/components/CaptionChipsField';
import { CaptionInput } from '../../features/compose/components/CaptionInput';
import { useEnqueuePost } from '../../features/compose/hooks/useEnqueuePost';
import { usePostForm } from '../../features/compose/hooks/usePostForm';
import { getPostButtonTitle } from '../../features/compose/lib/postButtonTitle';
import { SharePreview } from '../../features/workouts/components/SharePreview';
import { UnsentCaptionGuard } from '../../features/workouts/components/UnsentCaptionGuard';
import { WorkoutSnapField } from '../../features/workouts/components/WorkoutSnapField';
import { useRouteLookup } from '../../features/workouts/hooks/useRouteLookup';
import { useWorkoutUpload } from '../../features/workouts/hooks/useWorkoutUpload';
import type { ScreenProps } from '../../navigation/routes/rootRoutes';
import { navigateToTab } from '../../navigation/routes/useRootNavigation';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useHasLargeText } from '../../theme/useHasLargeText';

export function ShareWorkoutScreen({
  navigation,
  route,
}: ScreenProps<'ShareWorkout'>) {
  const { workout } = route.params;
  const { sourceId, type: workoutType } = workout;
  const { draftStore } = useAccount();
  const lookup = useRouteLookup(workout);
  const upload = useWorkoutUpload(workout);
  const photo = useWorkoutDraftPhoto(sourceId);
  const finishDraft = useFinishDraft();
  const { control, handleSubmit } = usePostForm();
  const audienceField = useController({ control, name: 'audience' }).field;
  const postMutation = useEnqueuePost();

  const hasLargeText = useHasLargeText();
  const submitForm = handleSubmit(({ caption, audience }) =>
    postMutation.mutate(
      { photo, payload: { caption, ...audience, workout: upload } },
      { onSuccess: () => photo && finishDraft(photo.snapId) },
    ),
  );

  // After a restart the photo reopens as a post of its own, which must not have a wider audience.
  const snapId = photo?.snapId;
  useEffect(() => {
    if (snapId) {
      draftStore.storePostForm(snapId, { audience: audienceField.value });
    }
  }, [audienceField.value, draftStore, snapId]);

  // An effect, so that UnsentCaptionGuard has unmounted before the screen closes.
  useEffect(() => {
    if (postMutation.isSuccess) {
      navigateToTab(navigation, 'Journal');
    }
  }, [navigation, postMutation.isSuccess]);

  function openCamera() {
    navigation.navigate('Capture', {
      destination: { kind: 'workout', sourceId, workoutType },
    });
  }

  return (
    <ScreenFrame
      header={
        <TitleBar
          variant="centered"
          dismissButton="back"
          title={`Share your ${workoutType}`}
        />
      }
      footer={
        <PillButton
          title={getPostButtonTitle(audienceField.value)}
          isDisabled={!upload}
          isBusy={postMutation.isPending}
          onPress={submitForm}
        />
      }
    >
      {!postMutation.isSuccess && <UnsentCaptionGuard control={control} />}
      <ScrollBody>
        <SectionLabel title="What friends will see" />
        {upload && lookup.data ? (
          <SharePreview
            upload={upload}
            lookup={lookup.data}
            onPlay={() =>
              navigation.push('Flyover', { workout, isPreview: true })
            }
          />
        ) : (
          <QueryFallback
            query={lookup}
            skeleton={
              <SkeletonShape height={330} borderRadius={RADIUS.photo} />
            }
          />
        )}
        <View style={[styles.content, !hasLargeText && styles.row]}>
          <WorkoutSnapField
            photo={photo}
            onAdd={openCamera}
            onRemove={finishDraft}
          />
          <CaptionInput
            control={control}
            style={!hasLargeText && styles.caption}
          />
        </View>
        <CaptionChipsField
          control={control}
          suggestions={suggestCaptions({ takenAt: workout.start, workoutType })}
        />
        <SectionLabel title="Who can see it" />
        <AudiencePicker
          audience={audienceField.value}
          onChange={audienceField.onChange}
        />
      </ScrollBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  caption: { flex: 1 },
});
