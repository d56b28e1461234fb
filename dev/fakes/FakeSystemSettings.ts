import type {
  DisplayPreferences,
  SystemSettings,
} from '../../mobile/src/device/system';
import { ListenerSet } from './ListenerSet';

export class FakeSystemSettings implements SystemSettings {
  region = 'GB';
  timeZone = 'UTC';
  isMetric = true;
  readonly announcements: string[] = [];
  openSettingsCount = 0;
  private readonly listeners = new ListenerSet();
  private preferences: DisplayPreferences = {
    isDark: false,
    isHighContrast: false,
    isReducedMotion: false,
    isScreenReaderEnabled: false,
  };

  getDisplayPreferences = () => this.preferences;
  subscribe = this.listeners.subscribe;
  getRegion = () => this.region;
  getTimeZone = () => this.timeZone;
  usesMetricSystem = () => this.isMetric;

  announceText = (text: string) => {
    this.announcements.push(text);
  };

  openSettings = async () => {
    this.openSettingsCount += 1;
  };

  setDisplayPreferences(changes: Partial<DisplayPreferences>): void {
    this.preferences = { ...this.preferences, ...changes };
    this.listeners.notifyListeners();
  }
}
