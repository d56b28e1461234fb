import type { Post } from '@sameroll/contracts/posts';
import SmilePlus from 'lucide-react-native/icons/smile-plus';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RoundButton } from '../../../components/RoundButton';
import { useSheets } from '../../../components/SheetProvider';
import { useBoosts } from '../hooks/useBoosts';
import {
  type BoostGroup,
  describeBoosts,
  hasBoosts,
  selectBarGroups,
} from '../lib/boostGroups';
import { getEmojiName } from '../lib/emojiCatalog';
import { EmojiChip } from './EmojiChip';
import { EmojiPickerSheet } from './EmojiPickerSheet';

const FOUR_SLOT_MIN_WINDOW_WIDTH = 375;

interface BoostBarProps {
  post: Post;
  /** Lists every emoji with the names of its users. Otherwise the bar is one row of emoji. */
  showsNames?: boolean;
}

export function BoostBar({ post, showsNames = false }: BoostBarProps) {
  const { showSheet } = useSheets();
  const { groups, changeBoost } = useBoosts(post);
  const slotCount =
    useWindowDimensions().width >= FOUR_SLOT_MIN_WINDOW_WIDTH ? 4 : 3;
  const usedGroups = groups.filter(hasBoosts);
  const shownGroups =
    showsNames && usedGroups.length > 0
      ? usedGroups
      : selectBarGroups(groups, slotCount);

  function showPicker() {
    showSheet(closeSheet => (
      <EmojiPickerSheet
        onSelect={emoji => changeBoost({ emoji, isBoosted: true })}
        onClose={closeSheet}
      />
    ));
  }

  function renderChip(group: BoostGroup) {
    const { emoji, names, isBoosted } = group;
    const emojiName = getEmojiName(emoji);
    const title = showsNames ? names.join(', ') : '';
    return (
      <EmojiChip
        key={emoji}
        emoji={emoji}
        title={title}
        label={title ? `${emojiName} from ${title}` : `Boost with ${emojiName}`}
        variant={!showsNames && hasBoosts(group) ? 'filled' : 'outlined'}
        isSelected={isBoosted}
        onPress={() => changeBoost({ emoji, isBoosted: !isBoosted })}
      />
    );
  }

  return (
    <View style={styles.bar}>
      {usedGroups.length > 0 && (
        // A sibling of the chips, because an accessible parent would hide them from screen readers.
        <View
          accessible
          role="summary"
          aria-label={describeBoosts(groups)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {shownGroups.map(renderChip)}
      <RoundButton icon={SmilePlus} label="More emoji" onPress={showPicker} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 5 },
});
