import type { Post } from '@sameroll/contracts/posts';
import Footprints from 'lucide-react-native/icons/footprints';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '../../../components/Icon';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/useStyles';
import { SnapImage } from '../../media/components/SnapImage';

export function PostThumbnail({
  post,
  style,
}: {
  post: Pick<Post, 'snap'>;
  style: StyleProp<ViewStyle>;
}) {
  const styles = useStyles(buildStyles);
  return post.snap ? (
    <SnapImage snap={post.snap} size="thumbnail" style={style} />
  ) : (
    <View style={[styles.workout, style]}>
      <Icon glyph={Footprints} color="primary" />
    </View>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    workout: {
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.primaryContainer,
    },
  });
