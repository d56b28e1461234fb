import type { Unsubscribe } from './subscription';

export interface AppLifecycle {
  /** False in the background, and on iOS also under the app switcher or a system prompt. */
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface BackButton {
  /** The newest handler runs first. Returning true consumes the press. */
  subscribe(handler: () => boolean): Unsubscribe;
}

export interface Haptics {
  playFeedback(kind: 'light' | 'medium' | 'success'): void;
}

export interface DisplayPreferences {
  isDark: boolean;
  isHighContrast: boolean;
  isReducedMotion: boolean;
  isScreenReaderEnabled: boolean;
}

export interface SystemSettings {
  /** Returns the same object until a preference changes. */
  getDisplayPreferences(): DisplayPreferences;
  subscribe(listener: () => void): Unsubscribe;
  /** ISO 3166-1 alpha-2. */
  getRegion(): string;
  /** IANA name. */
  getTimeZone(): string;
  usesMetricSystem(): boolean;
  /** Speaks text through the screen reader, if one is running. */
  announceText(text: string): void;
  openSettings(): Promise<void>;
}

/** A control that shows a time of day as HH:mm and opens the system picker when pressed. */
export interface TimePickerProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  textColor: string;
  accentColor: string;
}
