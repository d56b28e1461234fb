import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import Share2 from 'lucide-react-native/icons/share-2';
import { useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { AspectFitBox } from '../../components/AspectFitBox';
import { PillButton } from '../../components/PillButton';
import { QueryFallback } from '../../components/QueryFallback';
import { RoundButton } from '../../components/RoundButton';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScrollBody } from '../../components/ScrollBody';
import { TitleBar } from '../../components/TitleBar';
import { ExportCard } from '../../features/export/components/ExportCard';
import { useCanShareToInstagram } from '../../features/export/hooks/useCanShareToInstagram';
import {
  type ExportTarget,
  useCardExport,
} from '../../features/export/hooks/useCardExport';
import { useGrayscalePhoto } from '../../features/export/hooks/useGrayscalePhoto';
import {
  CARD_ASPECT_RATIO,
  CARD_PIXEL_SIZE,
} from '../../features/export/lib/cardFormat';
import type { ScreenProps } from '../../navigation/routes/rootRoutes';
import { RADIUS } from '../../theme/metrics';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/useStyles';

export function ExportCardScreen({ route }: ScreenProps<'ExportCard'>) {
  const { snap } = route.params;
  const styles = useStyles(buildStyles);
  const photo = useGrayscalePhoto(snap.mediaKey);
  const canShareToInstagram = useCanShareToInstagram();
  const cardRef = useRef<View>(null);
  const cardExport = useCardExport(cardRef);
  const [isPhotoLoaded, setIsPhotoLoaded] = useState(false);

  function getButtonProps(target: ExportTarget) {
    return {
      isDisabled: !isPhotoLoaded || cardExport.isPending,
      onPress: () => cardExport.mutate(target),
    };
  }

  return (
    <>
      {/* The captured copy has the exported size, so that it is sharp on any phone. The screen covers it. */}
      <View aria-hidden style={styles.captureLayer}>
        <ExportCard
          ref={cardRef}
          snap={snap}
          photoPath={photo.data}
          width={CARD_PIXEL_SIZE.width / PixelRatio.get()}
          onPhotoLoad={() => setIsPhotoLoaded(true)}
        />
      </View>
      <ScreenFrame
        header={
          <TitleBar
            variant="centered"
            dismissButton="close"
            title="Export card"
            trailing={
              canShareToInstagram && (
                <RoundButton
                  icon={Share2}
                  label="Share card"
                  {...getButtonProps('shareSheet')}
                />
              )
            }
          />
        }
        footer={
          <>
            {canShareToInstagram ? (
              <PillButton
                icon={Share}
                title="Share to Instagram story"
                {...getButtonProps('instagramStory')}
              />
            ) : (
              <PillButton
                icon={Share}
                title="Share card"
                {...getButtonProps('shareSheet')}
              />
            )}
            <PillButton
              icon={Download}
              variant="secondary"
              title="Save to photos"
              {...getButtonProps('photoLibrary')}
            />
          </>
        }
      >
        <ScrollBody>
          {photo.isError || photo.isPaused ? (
            <QueryFallback query={photo} skeleton={null} />
          ) : (
            <AspectFitBox
              aspectRatio={CARD_ASPECT_RATIO}
              style={styles.previewArea}
            >
              {({ width }) => (
                <View style={styles.preview}>
                  <ExportCard
                    snap={snap}
                    photoPath={photo.data}
                    width={width}
                  />
                </View>
              )}
            </AspectFitBox>
          )}
        </ScrollBody>
      </ScreenFrame>
    </>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    captureLayer: { position: 'absolute', inset: 0, overflow: 'hidden' },
    previewArea: { minHeight: 260 },
    preview: {
      overflow: 'hidden',
      borderRadius: RADIUS.photo,
      outlineWidth: 1,
      outlineStyle: 'solid',
      outlineColor: colors.outline,
    },
  });
