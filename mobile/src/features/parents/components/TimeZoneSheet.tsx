import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { createTimeZonesQuery } from '../../../api/parents';
import { ModalSheet } from '../../../components/ModalSheet';
import { OptionRow } from '../../../components/OptionRow';
import { QueryFallback } from '../../../components/QueryFallback';
import { SheetSearchInput } from '../../../components/SheetSearchInput';
import { SkeletonShape } from '../../../components/SkeletonShape';
import { ThemedText } from '../../../components/ThemedText';
import { useAccount } from '../../../context/AccountContext';
import { useDevice } from '../../../context/DeviceContext';
import { CONTROL_HEIGHT } from '../../../theme/metrics';
import { filterTimeZones, formatTimeZone } from '../lib/timeZoneNames';

interface TimeZoneSheetProps {
  timeZone: string;
  onSelect: (timeZone: string) => void;
  onClose: () => void;
}

/** Lists the current zone and this phone's zone first. */
export function TimeZoneSheet({
  timeZone,
  onSelect,
  onClose,
}: TimeZoneSheetProps) {
  const { http } = useAccount();
  const deviceTimeZone = useDevice().systemSettings.getTimeZone();
  const timeZones = useQuery(createTimeZonesQuery(http));
  const [searchText, setSearchText] = useState('');
  const names = timeZones.data
    ? [...new Set([timeZone, deviceTimeZone, ...timeZones.data])]
    : [];

  return (
    <ModalSheet isTall title="Time zone" onClose={onClose}>
      <SheetSearchInput
        label="Search for a city"
        onChangeText={setSearchText}
      />
      <BottomSheetFlatList<string>
        data={filterTimeZones(names, searchText)}
        keyExtractor={(name: string) => name}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          timeZones.data ? (
            <ThemedText color="textSecondary" align="center">
              No match. Try the nearest big city.
            </ThemedText>
          ) : (
            <QueryFallback
              query={timeZones}
              skeleton={<SkeletonShape height={CONTROL_HEIGHT.row} />}
            />
          )
        }
        renderItem={({ item: name }: { item: string }) => (
          <OptionRow
            role="radio"
            title={formatTimeZone(name)}
            subtitle={
              name === deviceTimeZone ? 'This phone' : name.split('/')[0]
            }
            isChecked={name === timeZone}
            onPress={() => {
              onClose();
              onSelect(name);
            }}
          />
        )}
      />
    </ModalSheet>
  );
}
