import type { Haptics } from '../../mobile/src/device/system';

export class FakeHaptics implements Haptics {
  readonly playedKinds: string[] = [];

  playFeedback = (kind: string) => {
    this.playedKinds.push(kind);
  };
}
