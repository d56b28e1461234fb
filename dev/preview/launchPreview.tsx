import { createRoot } from 'react-dom/client';

import { SamerollApp } from '../../mobile/src/app/SamerollApp';
import { API_URL, createTestSession, fetchTestLogins } from './controlClient';
import { createPreviewDevice } from './device/createPreviewDevice';
import { eraseStorage } from './device/deviceStorage';
import { PreviewShell } from './PreviewShell';
import { applySettings, loadSettings } from './previewSettings';

function getElement(ownerDocument: Document, id: string): HTMLElement {
  const element = ownerDocument.getElementById(id);
  if (!element) {
    throw new Error(`Element #${id} is missing from ${ownerDocument.URL}`);
  }
  return element;
}

/** Starts the app. `/?erase` erases the phone first; `/?user=USERNAME` also signs in. */
export async function launchPreview(): Promise<void> {
  const page = window.parent;
  const query = new URLSearchParams(page.location.search);
  const username = query.get('user');
  if (username || query.has('erase')) {
    await eraseStorage();
  }
  const logins = await fetchTestLogins();
  const device = await createPreviewDevice(logins);
  if (username) {
    await device.secureStore.writeSecret(
      (await createTestSession(username)).token,
    );
  }
  page.history.replaceState(null, '', '/');

  const settings = loadSettings();
  await applySettings(device, settings);
  const panelElement = getElement(page.document, 'panel');
  // The previous panel is still there when only the iframe reloads.
  panelElement.replaceChildren();
  createRoot(getElement(document, 'app')).render(
    <>
      <SamerollApp device={device} apiUrl={API_URL} />
      <PreviewShell
        device={device}
        logins={logins}
        initialSettings={settings}
        panelElement={panelElement}
      />
    </>,
  );
}
