import moment from 'moment';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';

import centerPhoto from '../../../../assets/welcome/center.jpg';
import leftPhoto from '../../../../assets/welcome/left.jpg';
import rightPhoto from '../../../../assets/welcome/right.jpg';
import { DateStamp } from '../../../components/DateStamp';
import { PrintFrame } from '../../../components/PrintFrame';
import { SPACING } from '../../../theme/metrics';

// What the sign-in card and the system bars take of the window's height.
const RESERVED_HEIGHT = 550;

export function WelcomePrints() {
  const window = useWindowDimensions();
  const freeHeight = window.height - RESERVED_HEIGHT * window.fontScale;
  const height = Math.min(Math.max(freeHeight, 110), 320);
  const width = height * 0.75;
  const sideSize = { width: width * 0.8, height: height * 0.8 };

  return (
    <View aria-hidden style={styles.prints}>
      <PrintFrame
        style={[
          styles.sidePrint,
          {
            transform: [
              { translateX: -width * 0.68 },
              { translateY: height * 0.1 },
              { rotate: '-9deg' },
            ],
          },
        ]}
      >
        <Image source={leftPhoto} style={sideSize} />
      </PrintFrame>
      <PrintFrame
        style={[
          styles.sidePrint,
          {
            transform: [
              { translateX: width * 0.68 },
              { translateY: height * 0.1 },
              { rotate: '8deg' },
            ],
          },
        ]}
      >
        <Image source={rightPhoto} style={sideSize} />
      </PrintFrame>
      <PrintFrame
        style={[styles.centerPrint, { paddingBottom: height * 0.09 }]}
      >
        <View style={styles.photo}>
          <Image source={centerPhoto} style={{ width, height }} />
          <DateStamp takenAt={moment().format()} height={height / 24} />
        </View>
      </PrintFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  prints: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -SPACING.lg,
    paddingVertical: SPACING.lg,
    overflow: 'hidden',
  },
  sidePrint: { position: 'absolute' },
  centerPrint: { transform: [{ rotate: '-2deg' }] },
  photo: { overflow: 'hidden' },
});
