import moment from 'moment';
import { StyleSheet } from 'react-native';

import { ModalSheet } from '../../../components/ModalSheet';
import { OptionRow } from '../../../components/OptionRow';
import { useRootNavigation } from '../../../navigation/routes/useRootNavigation';
import { type CalendarDay, getLocalTime } from '../lib/calendar';
import { PostThumbnail } from './PostThumbnail';

export function DayPostsSheet({
  day,
  onClose,
}: {
  day: CalendarDay;
  onClose: () => void;
}) {
  const navigation = useRootNavigation();
  return (
    <ModalSheet
      title={moment(day.date).format('dddd D MMMM')}
      onClose={onClose}
    >
      {day.posts.map(post => (
        <OptionRow
          key={post.id}
          hasChevron
          title={getLocalTime(post).format('HH:mm')}
          subtitle={post.caption}
          leading={<PostThumbnail post={post} style={styles.thumbnail} />}
          onPress={() => {
            onClose();
            navigation.navigate('PostDetail', { postId: post.id });
          }}
        />
      ))}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 60, height: 76, borderRadius: 10 },
});
