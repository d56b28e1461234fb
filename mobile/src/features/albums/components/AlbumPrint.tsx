import type { AlbumItem } from '@sameroll/contracts/albums';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import moment from 'moment';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { PressableArea } from '../../../components/PressableArea';
import { PrintFrame } from '../../../components/PrintFrame';
import { ThemedText } from '../../../components/ThemedText';
import { UserAvatar } from '../../../components/UserAvatar';
import { useAccount } from '../../../context/AccountContext';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';
import { CONTROL_HEIGHT } from '../../../theme/metrics';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/useStyles';
import { getMemberName } from '../../../utils/formatNames';
import { SnapImage } from '../../media/components/SnapImage';
import { getDisplayAspectRatio } from '../../media/lib/aspectRatio';
import { useAlbumItemMenu } from '../hooks/useAlbumItemMenu';

export function AlbumPrint({ item }: { item: AlbumItem }) {
  const styles = useStyles(buildStyles);
  const navigation = useRootNavigation();
  const showItemMenu = useAlbumItemMenu(item);
  const { snap, addedBy } = item;
  const authorName = getMemberName(addedBy, useAccount().userId);
  const date = moment.parseZone(snap.takenAt).format('D MMM');

  return (
    <PrintFrame style={styles.print}>
      <PressableArea
        label={`Snap by ${authorName}, ${date}`}
        onPress={() => navigation.navigate('PhotoViewer', { snap })}
        onLongPress={showItemMenu}
        style={styles.photo}
      >
        <View style={{ aspectRatio: getDisplayAspectRatio(snap) }} />
        <SnapImage
          snap={snap}
          size="thumbnail"
          style={StyleSheet.absoluteFill}
        />
      </PressableArea>
      <PressableArea
        label={`${authorName}, ${date}, snap options`}
        onPress={showItemMenu}
        style={styles.byline}
      >
        <UserAvatar user={addedBy} size={22} />
        <View style={styles.bylineText}>
          <ThemedText variant="caption" numberOfLines={1} style={styles.author}>
            {authorName}
          </ThemedText>
          <ThemedText variant="caption" color="textSecondary">
            {date}
          </ThemedText>
        </View>
        <Icon glyph={EllipsisVertical} color="textSecondary" size={16} />
      </PressableArea>
    </PrintFrame>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    print: {
      flexGrow: 1,
      paddingBottom: 0,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
      boxShadow: '0 1px 2px rgba(43, 33, 26, 0.14)',
    },
    photo: { flexGrow: 1 },
    byline: {
      minHeight: CONTROL_HEIGHT.minimum,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
    },
    bylineText: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: 6,
    },
    author: { fontWeight: '700' },
  });
