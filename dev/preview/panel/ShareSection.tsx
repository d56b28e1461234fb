import { useSyncExternalStore } from 'react';

import type { PreviewDevice } from '../device/createPreviewDevice';
import { Section } from './controls';

const TARGET_LABELS = {
  file: 'Share sheet',
  instagramStory: 'Instagram story',
};

export function ShareSection({ device }: { device: PreviewDevice }) {
  const { shareSheet, photoLibrary } = device;
  const shares = useSyncExternalStore(
    shareSheet.changes.subscribe,
    () => shareSheet.shares,
  );
  const savedPhotos = useSyncExternalStore(
    photoLibrary.changes.subscribe,
    () => photoLibrary.savedPhotos,
  );
  return (
    <Section title="Shared and saved">
      <div className="row">
        {shares.length + savedPhotos.length === 0 && (
          <p>Whatever the app shares or saves appears here.</p>
        )}
        {shares.map((share, index) =>
          share.kind === 'text' ? (
            <p key={index}>{share.text}</p>
          ) : (
            <FileLink
              key={index}
              label={TARGET_LABELS[share.kind]}
              {...share}
            />
          ),
        )}
        {savedPhotos.map((base64, index) => (
          <FileLink
            key={index}
            label="Photo library"
            mimeType="image/jpeg"
            base64={base64}
          />
        ))}
      </div>
    </Section>
  );
}

interface FileLinkProps {
  label: string;
  mimeType: string;
  base64: string;
}

function FileLink({ label, mimeType, base64 }: FileLinkProps) {
  const uri = `data:${mimeType};base64,${base64}`;
  return (
    <a href={uri} download="sameroll">
      {mimeType.startsWith('image/') && <img src={uri} alt="" />}
      {label}
    </a>
  );
}
