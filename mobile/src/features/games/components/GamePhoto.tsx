import ImageOff from 'lucide-react-native/icons/image-off';
import { Image, StyleSheet, View } from 'react-native';

import { getGameImagePath } from '../../../api/games';
import { IconBadge } from '../../../components/IconBadge';
import { PrintFrame } from '../../../components/PrintFrame';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/useStyles';
import { useMediaUri } from '../../media/hooks/useMediaUri';

/** The drawn snap. It is cached under the game's id, since its mediaKey would identify the post. */
export function GamePhoto({ gameId }: { gameId: string }) {
  const styles = useStyles(buildStyles);
  const { uri, isUnavailable } = useMediaUri(
    gameId,
    'feed',
    getGameImagePath(gameId),
  );
  return (
    <PrintFrame
      accessible
      role="img"
      aria-label={
        isUnavailable ? "The snap couldn't be loaded" : 'The snap to guess'
      }
    >
      <View style={styles.photo}>
        {uri ? (
          <Image
            accessibilityIgnoresInvertColors
            source={{ uri }}
            style={StyleSheet.absoluteFill}
          />
        ) : null}
        {isUnavailable && <IconBadge icon={ImageOff} />}
      </View>
    </PrintFrame>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    photo: {
      aspectRatio: 1,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.background,
    },
  });
