import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

import { useDevice } from '../context/DeviceContext';

/** Has the screen reader speak text when it appears or changes, unless its screen is covered. */
export function useAnnouncement(text: string | null | undefined): void {
  const { systemSettings } = useDevice();
  const screenNavigation = useContext(NavigationContext);

  useEffect(() => {
    if (text && screenNavigation?.isFocused() !== false) {
      systemSettings.announceText(text);
    }
  }, [screenNavigation, systemSettings, text]);
}
