import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useDevice } from '../../../context/DeviceContext';

/** Has the screen reader speak text each time it changes on the focused screen. */
export function useChangeAnnouncement(text: string): void {
  const { systemSettings } = useDevice();
  const isFocused = useIsFocused();
  const previousText = useRef(text);

  useEffect(() => {
    if (isFocused && text !== previousText.current) {
      systemSettings.announceText(text);
    }
    previousText.current = text;
  }, [isFocused, systemSettings, text]);
}
