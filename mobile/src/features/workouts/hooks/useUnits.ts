import { useDevice } from '../../../context/DeviceContext';
import { IMPERIAL_UNITS, METRIC_UNITS, type Units } from '../lib/formatWorkout';

export function useUnits(): Units {
  return useDevice().systemSettings.usesMetricSystem()
    ? METRIC_UNITS
    : IMPERIAL_UNITS;
}
