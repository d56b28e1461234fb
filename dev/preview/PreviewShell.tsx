import { useState } from 'react';
import { createPortal } from 'react-dom';

import appMarkUrl from './appMark.svg?url';
import type { PreviewDevice } from './device/createPreviewDevice';
import { AccountSections } from './panel/AccountSections';
import { CameraSection } from './panel/CameraSection';
import { HealthSection } from './panel/HealthSection';
import { NotificationSection } from './panel/NotificationSection';
import { ShareSection } from './panel/ShareSection';
import { SystemSections } from './panel/SystemSections';
import { applySettings, type PreviewSettings } from './previewSettings';
import { SystemBars } from './SystemBars';

interface PreviewShellProps {
  device: PreviewDevice;
  initialSettings: PreviewSettings;
  panelElement: HTMLElement;
}

/** Everything but the app: the system bars over it and the control panel beside it. */
export function PreviewShell({
  device,
  initialSettings,
  panelElement,
}: PreviewShellProps) {
  const [settings, setSettings] = useState(initialSettings);

  function changeSettings(changes: Partial<PreviewSettings>) {
    const nextSettings = { ...settings, ...changes };
    setSettings(nextSettings);
    return applySettings(device, nextSettings);
  }

  const sectionProps = { device, settings, onChange: changeSettings };
  return (
    <>
      <SystemBars isOffline={settings.isOffline} />
      {settings.isInBackground && (
        <div className="background-cover">Sameroll is in the background</div>
      )}
      {createPortal(
        <>
          <h1>
            <img src={appMarkUrl} alt="" width={28} /> Sameroll preview
          </h1>
          <AccountSections />
          <SystemSections {...sectionProps} />
          <CameraSection {...sectionProps} />
          <HealthSection healthStore={device.healthStore} />
          <NotificationSection pushGateway={device.pushGateway} />
          <ShareSection device={device} />
        </>,
        panelElement,
      )}
    </>
  );
}
