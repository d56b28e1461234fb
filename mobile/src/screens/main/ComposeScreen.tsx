import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { DateStamp } from '../../components/DateStamp';
import { PillButton } from '../../components/PillButton';
import { PrintFrame } from '../../components/PrintFrame';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionLabel } from '../../components/SectionLabel';
import { TitleBar } from '../../components/TitleBar';
import { AlbumPickerRow } from '../../features/albums/components/AlbumPickerRow';
import { AudiencePicker } from '../../features/compose/components/AudiencePicker';
import { CaptionChipsField } from '../../features/compose/components/CaptionChipsField';
import { CaptionInput } from '../../features/compose/components/CaptionInput';
import { useDraftPostForm } from '../../features/compose/hooks/useDraftPostForm';
import { usePublishDraft } from '../../features/compose/hooks/usePublishDraft';
import { getPostButtonTitle } from '../../features/compose/lib/postButtonTitle';
import { LocalImage } from '../../features/media/components/LocalImage';
import { getDisplayAspectRatio } from '../../features/media/lib/aspectRatio';
import type { ScreenProps } from '../../navigation/routes/rootRoutes';
import { SPACING } from '../../theme/metrics';
import { useHasLargeText } from '../../theme/useHasLargeText';

export function ComposeScreen({ route }: ScreenProps<'Compose'>) {
  const { photo } = route.params;
  const { control, handleSubmit } = useDraftPostForm(photo.snapId);
  const audienceField = useController({ control, name: 'audience' }).field;
  const albumField = useController({ control, name: 'albumId' }).field;
  const postMutation = usePublishDraft(photo);
  const hasLargeText = useHasLargeText();
  const submitForm = handleSubmit(values => postMutation.mutate(values));

  return (
    <ScreenFrame
      header={
        <TitleBar variant="centered" dismissButton="back" title="New post" />
      }
      footer={
        <PillButton
          title={getPostButtonTitle(
            audienceField.value,
            albumField.value !== null,
          )}
          isBusy={postMutation.isPending}
          onPress={submitForm}
        />
      }
    >
      <ScrollBody>
        <View style={[styles.summary, !hasLargeText && styles.row]}>
          <PrintFrame style={styles.print}>
            <View
              accessible
              role="img"
              aria-label="Your developed photo"
              style={[
                styles.photo,
                { aspectRatio: getDisplayAspectRatio(photo) },
              ]}
            >
              <LocalImage path={photo.path} style={StyleSheet.absoluteFill} />
              <DateStamp takenAt={photo.takenAt} height={11} />
            </View>
          </PrintFrame>
          <CaptionInput
            control={control}
            style={!hasLargeText && styles.caption}
          />
        </View>
        <CaptionChipsField
          control={control}
          suggestions={photo.captionSuggestions}
        />
        <SectionLabel title="Who can see it" />
        <AudiencePicker
          audience={audienceField.value}
          onChange={audienceField.onChange}
        />
        <AlbumPickerRow
          albumId={albumField.value}
          onChange={albumField.onChange}
        />
      </ScrollBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  print: { width: '48%', alignSelf: 'flex-start' },
  photo: { overflow: 'hidden' },
  caption: { flex: 1 },
});
