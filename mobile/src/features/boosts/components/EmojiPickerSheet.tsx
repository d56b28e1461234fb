import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ChipRow } from '../../../components/ChipRow';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { ModalSheet } from '../../../components/ModalSheet';
import { SheetSearchInput } from '../../../components/SheetSearchInput';
import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../theme/metrics';
import {
  applySkinTone,
  EMOJI_GROUP_NAMES,
  getEmojiName,
  listEmojis,
  SKIN_TONES,
} from '../lib/emojiCatalog';
import { EmojiChip } from './EmojiChip';

const CELL_MIN_WIDTH = 48;
const SKIN_TONE_GROUP_NAME = 'People & Body';

interface EmojiPickerSheetProps {
  onSelect: (emoji: string) => void;
  onClose: () => void;
}

export function EmojiPickerSheet({ onSelect, onClose }: EmojiPickerSheetProps) {
  const [searchText, setSearchText] = useState('');
  const [groupName, setGroupName] = useState(EMOJI_GROUP_NAMES[0]);
  const [skinToneModifier, setSkinToneModifier] = useState('');
  const gridWidth = useWindowDimensions().width - 2 * SPACING.lg;
  const columnCount = Math.floor(gridWidth / CELL_MIN_WIDTH);
  const isBrowsing = searchText.trim() === '';

  function selectEmoji(emoji: string) {
    onClose();
    onSelect(emoji);
  }

  return (
    <ModalSheet isTall title="Add a boost" onClose={onClose}>
      <SheetSearchInput
        label="Search emoji"
        placeholder="Wave, pizza, party…"
        onChangeText={setSearchText}
      />
      {isBrowsing && (
        <ChipRow role="tablist">
          {EMOJI_GROUP_NAMES.map(name => (
            <ChoiceChip
              key={name}
              role="tab"
              title={name}
              isSelected={name === groupName}
              onPress={() => setGroupName(name)}
            />
          ))}
        </ChipRow>
      )}
      {isBrowsing && groupName === SKIN_TONE_GROUP_NAME && (
        <ChipRow>
          {SKIN_TONES.map(({ name, modifier }) => (
            <EmojiChip
              key={name}
              emoji={applySkinTone('✋', modifier)}
              label={name}
              isSelected={modifier === skinToneModifier}
              onPress={() => setSkinToneModifier(modifier)}
            />
          ))}
        </ChipRow>
      )}
      <BottomSheetFlatList<string>
        // Remounting scrolls another group to its top, and FlatList requires it when numColumns changes.
        key={`${groupName} ${columnCount}`}
        data={listEmojis({ searchText, groupName, skinToneModifier })}
        numColumns={columnCount}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyExtractor={(emoji: string) => emoji}
        ListEmptyComponent={
          <ThemedText color="textSecondary" align="center" style={styles.empty}>
            No emoji has that name. You can also type the emoji itself.
          </ThemedText>
        }
        renderItem={({ item: emoji }: { item: string }) => (
          <View style={{ width: gridWidth / columnCount }}>
            <EmojiChip
              variant="plain"
              emoji={emoji}
              label={getEmojiName(emoji)}
              onPress={() => selectEmoji(emoji)}
            />
          </View>
        )}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  empty: { padding: SPACING.xl },
});
