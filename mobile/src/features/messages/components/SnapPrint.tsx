import type { Snap } from '@sameroll/contracts/snaps';

import { PrintFrame } from '../../../components/PrintFrame';
import { useAccount } from '../../../context/AccountContext';
import type { PhotoDetails } from '../../../offline/pendingOperation';
import { LocalImage } from '../../media/components/LocalImage';
import { SnapImage } from '../../media/components/SnapImage';
import { getDisplayAspectRatio } from '../../media/lib/aspectRatio';

// With its frame and a sender's avatar, it fits a 320-point screen.
const PHOTO_WIDTH = 210;

/** A snap in a thread, or a queued photo that has not been uploaded yet. */
export function SnapPrint({ photo }: { photo: Snap | PhotoDetails }) {
  const { queue } = useAccount();
  const style = {
    width: PHOTO_WIDTH,
    aspectRatio: getDisplayAspectRatio(photo),
  };
  return (
    <PrintFrame>
      {'mediaKey' in photo ? (
        <SnapImage snap={photo} size="feed" stampHeight={11} style={style} />
      ) : (
        <LocalImage path={queue.getPhotoPath(photo.snapId)} style={style} />
      )}
    </PrintFrame>
  );
}
