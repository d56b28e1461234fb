import type {
  DeviceWorkout,
  HealthPermission,
  HealthStore,
  RecordedPoint,
  RouteResult,
} from '../../mobile/src/device/health';
import { FakePermission } from './FakePermission';

export interface WorkoutRecord {
  workout: DeviceWorkout;
  /** Absent when no route was recorded. */
  points?: RecordedPoint[];
  /** Health Connect asks for consent to each route that another app recorded. */
  requiresConsent?: boolean;
}

export class FakeHealthStore implements HealthStore {
  readonly permission = new FakePermission();
  /** False simulates a phone without Health Connect. */
  isAvailable = true;
  /** True simulates HealthKit, where a denial looks like access to an empty store. */
  hidesDenial = false;
  pageSize = 20;
  openSettingsCount = 0;
  private readonly records = new Map<string, WorkoutRecord>();

  constructor(records: WorkoutRecord[] = []) {
    records.forEach(record => this.addWorkout(record));
  }

  getPermission = async (): Promise<HealthPermission> => {
    if (!this.isAvailable) {
      return 'unavailable';
    }
    return this.isDenialHidden() ? 'granted' : this.permission.status;
  };

  requestPermission = async () => {
    if (this.isAvailable) {
      this.permission.requestAccess();
    }
    return this.getPermission();
  };

  openSettings = async () => {
    this.openSettingsCount += 1;
  };

  listWorkouts = async (cursor: string | null) => {
    if (this.isDenialHidden()) {
      return { items: [], nextCursor: null };
    }
    this.permission.assertGranted('listWorkouts');
    const workouts = [...this.records.values()]
      .map(record => record.workout)
      .sort((a, b) => Date.parse(b.start) - Date.parse(a.start));
    const startIndex = Number(cursor ?? 0);
    const endIndex = startIndex + this.pageSize;
    return {
      items: workouts.slice(startIndex, endIndex),
      nextCursor: endIndex < workouts.length ? String(endIndex) : null,
    };
  };

  readRoute = async (sourceId: string): Promise<RouteResult> => {
    this.permission.assertGranted('readRoute');
    const record = this.records.get(sourceId);
    if (!record?.points?.length) {
      return { status: 'missing' };
    }
    return record.requiresConsent
      ? { status: 'consentRequired' }
      : { status: 'available', points: record.points };
  };

  requestRoute = async (sourceId: string) => {
    const record = this.records.get(sourceId);
    if (record) {
      this.addWorkout({ ...record, requiresConsent: false });
    }
    return this.readRoute(sourceId);
  };

  /** Replaces a record that has the same sourceId. */
  addWorkout(record: WorkoutRecord): void {
    this.records.set(record.workout.sourceId, record);
  }

  private isDenialHidden(): boolean {
    return this.hidesDenial && this.permission.status === 'denied';
  }
}
