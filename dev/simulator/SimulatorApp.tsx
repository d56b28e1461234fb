import { SamerollApp } from '../../mobile/src/app/SamerollApp';
import { buildConfig } from '../../mobile/src/config/buildConfig';
import type { CameraPosition } from '../../mobile/src/device/camera';
import type { DeviceServices } from '../../mobile/src/device/deviceServices';
import { createNativeDeviceServices } from '../../mobile/src/device/native/createNativeDeviceServices';
import { FakeCamera } from '../fakes/FakeCamera';
import { FakeHealthStore } from '../fakes/FakeHealthStore';
import { createSampleWorkouts } from '../fakes/sampleWorkouts';
import { renderScene, SCENE_NAMES } from '../scenes';

const SCENE_WIDTH_PIXELS = 900;

const photoByPosition: Partial<Record<CameraPosition, string>> = {};

function renderRandomScene(): string {
  const index = Math.floor(Math.random() * SCENE_NAMES.length);
  return renderScene(SCENE_NAMES[index] ?? 'mountainLake', SCENE_WIDTH_PIXELS);
}

/** Each position keeps its scene until the next reload, so that a capture matches the preview. */
function getPhoto(position: CameraPosition): string {
  photoByPosition[position] ??= renderRandomScene();
  return photoByPosition[position];
}

const nativeDevice = createNativeDeviceServices(buildConfig);

// Simulators and emulators have no usable camera and no workouts.
const device: DeviceServices = {
  ...nativeDevice,
  camera: new FakeCamera(nativeDevice.fileStore, getPhoto),
  healthStore: new FakeHealthStore(createSampleWorkouts()),
};

export function SimulatorApp() {
  return <SamerollApp device={device} apiUrl={buildConfig.apiUrl} />;
}
