import { type Album, ALBUM_MAX_MEMBER_COUNT } from '@sameroll/contracts/albums';
import Plus from 'lucide-react-native/icons/plus';
import { ScrollView, StyleSheet, View } from 'react-native';

import { removeHiddenAlbumMembers } from '../../../api/albums';
import { Icon } from '../../../components/Icon';
import { PressableArea } from '../../../components/PressableArea';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { ThemedText } from '../../../components/ThemedText';
import { UserAvatar } from '../../../components/UserAvatar';
import { useAccount } from '../../../context/AccountContext';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '../../../theme/metrics';
import type { Theme } from '../../../theme/theme';
import { useHasLargeText } from '../../../theme/useHasLargeText';
import { useStyles } from '../../../theme/useStyles';
import { getFirstName, getMemberName } from '../../../utils/formatNames';
import { HiddenMembersRow } from '../../friends/components/HiddenMembersRow';
import { useAlbumMemberMenu } from '../hooks/useAlbumMemberMenu';
import { useAlbumMutation } from '../hooks/useAlbumMutation';
import { useShowInviteSheet } from './AlbumInviteSheet';

export function AlbumMembersCard({ album }: { album: Album }) {
  const styles = useStyles(buildStyles);
  const hasLargeText = useHasLargeText();
  const { userId } = useAccount();
  const showMemberMenu = useAlbumMemberMenu(album);
  const showInviteSheet = useShowInviteSheet(album);
  const hiddenMemberRemoval = useAlbumMutation(
    album.id,
    removeHiddenAlbumMembers,
  );
  const { members, ownerId, hiddenMemberCount } = album;
  const memberCount = members.length + hiddenMemberCount;
  const owner = members.find(member => member.id === ownerId);
  const isOwner = ownerId === userId;
  const inviteButtonCount = isOwner ? ALBUM_MAX_MEMBER_COUNT - memberCount : 0;

  return (
    <SurfaceCard>
      <View style={styles.header}>
        <ThemedText role="heading" variant="strong">
          {memberCount} of {ALBUM_MAX_MEMBER_COUNT} seats taken
        </ThemedText>
        {owner && (
          <ThemedText variant="caption" color="textSecondary" numberOfLines={1}>
            {isOwner ? 'Your album' : `${getFirstName(owner)}'s album`}
          </ThemedText>
        )}
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ gap: hasLargeText ? SPACING.lg : SPACING.xs }}
      >
        {members.map(member => (
          <PressableArea
            key={member.id}
            label={`${getMemberName(member, userId)}, member options`}
            onPress={() => showMemberMenu(member)}
            style={styles.member}
          >
            <UserAvatar user={member} />
            <ThemedText
              color="textSecondary"
              numberOfLines={1}
              style={styles.name}
            >
              {getMemberName(member, userId)}
            </ThemedText>
          </PressableArea>
        ))}
        {Array.from({ length: inviteButtonCount }, (_, index) => (
          <PressableArea
            key={index}
            label="Invite"
            aria-hidden={index > 0}
            onPress={showInviteSheet}
            style={styles.member}
          >
            <View style={styles.inviteCircle}>
              <Icon glyph={Plus} color="primary" size={18} />
            </View>
            <ThemedText color="primary" numberOfLines={1} style={styles.name}>
              Invite
            </ThemedText>
          </PressableArea>
        ))}
      </ScrollView>
      <HiddenMembersRow
        memberCount={hiddenMemberCount}
        consequence="Their snaps leave the album too."
        onRemove={() => hiddenMemberRemoval.mutate()}
      />
    </SurfaceCard>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: SPACING.sm,
      paddingHorizontal: SPACING.xs,
    },
    member: { maxWidth: 80, alignItems: 'center', gap: SPACING.xs },
    name: { maxWidth: '100%', fontSize: 12, lineHeight: 16, fontWeight: '600' },
    inviteCircle: {
      width: CONTROL_HEIGHT.minimum,
      height: CONTROL_HEIGHT.minimum,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      borderWidth: 1.5,
      borderStyle: 'dashed',
      borderColor: colors.primary,
    },
  });
