import { SamerollApp } from './src/app/SamerollApp';
import { buildConfig } from './src/config/buildConfig';
import { createNativeDeviceServices } from './src/device/native/createNativeDeviceServices';

const device = createNativeDeviceServices(buildConfig);

export function App() {
  return <SamerollApp device={device} apiUrl={buildConfig.apiUrl} />;
}
