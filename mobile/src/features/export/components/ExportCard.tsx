import type { Snap } from '@sameroll/contracts/snaps';
import type { Ref } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';

import { AppMark } from '../../../components/AppMark';
import { FilmPerforations } from '../../../components/FilmPerforations';
import { SevenSegmentText } from '../../../components/SevenSegmentText';
import { useDevice } from '../../../context/DeviceContext';
import { getDisplayAspectRatio } from '../../media/lib/aspectRatio';
import { CARD_ASPECT_RATIO, formatCardStamp } from '../lib/cardFormat';

/** The card's measurements are for this width, and scale with the actual one. */
const REFERENCE_WIDTH = 360;
// Neutral grays in every palette, so that the whole image is grayscale.
const CARD_COLORS = {
  background: '#111111',
  perforation: '#4A4A4A',
  text: '#FFFFFF',
  textSecondary: '#C8C8C8',
};

interface ExportCardProps {
  ref?: Ref<View>;
  snap: Snap;
  /** The grayscale photo, once it exists. */
  photoPath: string | undefined;
  width: number;
  onPhotoLoad?: () => void;
}

export function ExportCard({
  ref,
  snap,
  photoPath,
  width,
  onPhotoLoad,
}: ExportCardProps) {
  const { fileStore } = useDevice();
  const scale = width / REFERENCE_WIDTH;
  const styles = buildStyles(scale);
  const { time, date } = formatCardStamp(snap.takenAt);

  return (
    <View
      ref={ref}
      accessible
      accessibilityIgnoresInvertColors
      role="img"
      aria-label={`Black-and-white card, stamped ${time}, ${date}`}
      collapsable={false}
      style={[styles.card, { width, height: width / CARD_ASPECT_RATIO }]}
    >
      <FilmPerforations color={CARD_COLORS.perforation} scale={scale} />
      <View
        style={[styles.photo, { aspectRatio: getDisplayAspectRatio(snap) }]}
      >
        {photoPath ? (
          <Image
            // A capture during Android's default fade-in would be too dark.
            fadeDuration={0}
            source={{ uri: fileStore.getFileUri(photoPath) }}
            onLoad={onPhotoLoad}
            style={StyleSheet.absoluteFill}
          />
        ) : null}
      </View>
      <FilmPerforations color={CARD_COLORS.perforation} scale={scale} />
      <View style={styles.time}>
        <SevenSegmentText
          text={time}
          height={56 * scale}
          color={CARD_COLORS.text}
        />
      </View>
      <View style={styles.footer}>
        <Text allowFontScaling={false} style={styles.date}>
          {date}
        </Text>
        <AppMark size={20 * scale} color={CARD_COLORS.text} />
        <Text allowFontScaling={false} style={styles.appName}>
          Sameroll
        </Text>
      </View>
    </View>
  );
}

const buildStyles = (scale: number) =>
  StyleSheet.create({
    card: {
      justifyContent: 'center',
      gap: 11 * scale,
      paddingHorizontal: 18 * scale,
      backgroundColor: CARD_COLORS.background,
    },
    photo: {
      width: '100%',
      overflow: 'hidden',
      borderRadius: 4 * scale,
      backgroundColor: CARD_COLORS.perforation,
    },
    time: { marginTop: 16 * scale },
    footer: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 5 * scale,
      marginTop: 6 * scale,
    },
    date: {
      flex: 1,
      color: CARD_COLORS.textSecondary,
      fontSize: 14 * scale,
      fontWeight: '700',
      letterSpacing: 1.8 * scale,
      textTransform: 'uppercase',
    },
    appName: {
      color: CARD_COLORS.text,
      fontSize: 15 * scale,
      fontWeight: '800',
    },
  });
