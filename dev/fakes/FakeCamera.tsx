import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useSyncExternalStore,
} from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type {
  CameraPosition,
  CameraPreviewProps,
  CameraService,
} from '../../mobile/src/device/camera';
import type { FileStore } from '../../mobile/src/device/storage';
import { FakePermission } from './FakePermission';
import { ListenerSet } from './ListenerSet';
import { writeTemporaryJpeg } from './writeTemporaryJpeg';

/** Returns the base64 JPEG that the camera at position shows and captures. */
export type PhotoSource = (position: CameraPosition) => string;

interface Capture {
  position: CameraPosition;
  flashMode: 'on' | 'off';
}

export class FakeCamera implements CameraService {
  readonly permission = new FakePermission();
  readonly captures: Capture[] = [];
  readonly changes = new ListenerSet();
  /** While set, every capture rejects with it. */
  captureError: Error | null = null;
  isSystemCameraCancelled = false;
  isPreviewBroken = false;

  constructor(
    private readonly fileStore: FileStore,
    public photoSource: PhotoSource,
  ) {}

  getPermission = () => this.permission.status;

  requestPermission = async () => {
    this.permission.requestAccess();
    return this.permission.status;
  };

  Preview = (props: CameraPreviewProps) => (
    <FakeCameraPreview {...props} camera={this} />
  );

  launchSystemCamera = async (position: CameraPosition) =>
    this.isSystemCameraCancelled
      ? null
      : this.capturePhoto({ position, flashMode: 'off' });

  async capturePhoto(capture: Capture): Promise<string> {
    this.permission.assertGranted('capturePhoto');
    if (this.captureError) {
      throw this.captureError;
    }
    if (capture.flashMode === 'on' && !hasFlash(capture.position)) {
      throw new Error(`flashMode must be off for position ${capture.position}`);
    }
    this.captures.push(capture);
    return writeTemporaryJpeg(
      this.fileStore,
      this.photoSource(capture.position),
    );
  }

  setPhotoSource(photoSource: PhotoSource): void {
    this.photoSource = photoSource;
    this.changes.notifyListeners();
  }

  /** A broken Preview calls onError instead of onStarted. The system camera still works. */
  setPreviewBroken(isPreviewBroken: boolean): void {
    this.isPreviewBroken = isPreviewBroken;
    this.changes.notifyListeners();
  }
}

function hasFlash(position: CameraPosition): boolean {
  return position === 'back';
}

function FakeCameraPreview({
  camera,
  ref,
  position,
  isActive,
  style,
  onStarted,
  onError,
}: CameraPreviewProps & { camera: FakeCamera }) {
  const { subscribe } = camera.changes;
  const photoSource = useSyncExternalStore(subscribe, () => camera.photoSource);
  const isBroken = useSyncExternalStore(
    subscribe,
    () => camera.isPreviewBroken,
  );
  const source = useMemo(
    () => ({ uri: `data:image/jpeg;base64,${photoSource(position)}` }),
    [photoSource, position],
  );
  const isStarted = useRef(false);

  const startSession = useEffectEvent(() => {
    if (isBroken || !camera.permission.isGranted()) {
      onError(new Error(`Camera session for position ${position} failed`));
      return;
    }
    isStarted.current = true;
    onStarted({ hasFlash: hasFlash(position) });
  });

  useEffect(() => {
    const timer = isActive ? setTimeout(() => startSession(), 0) : undefined;
    return () => {
      clearTimeout(timer);
      isStarted.current = false;
    };
  }, [isActive, isBroken, position]);

  useImperativeHandle(ref, () => ({
    async capturePhoto({ flashMode }) {
      if (!isStarted.current) {
        throw new Error('capturePhoto was called before onStarted');
      }
      return camera.capturePhoto({ position, flashMode });
    },
  }));

  return (
    <View testID="camera-preview" style={style}>
      {!isBroken && <Image source={source} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
