import { createRoot } from 'react-dom/client';

import { SamerollApp } from '../../mobile/src/app/SamerollApp';
import { storeSession } from '../../mobile/src/context/storedSession';
import { API_URL, createSeedUserSession } from './controlClient';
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

/** Starts the app. `/?erase` erases the phone first; `/?user=rosa` also signs in. */
export async function launchPreview(): Promise<void> {
  const page = window.parent;
  const query = new URLSearchParams(page.location.search);
  const userKey = query.get('user');
  if (userKey || query.has('erase')) {
    await eraseStorage();
  }
  const device = await createPreviewDevice();
  if (userKey) {
    await storeSession(device, await createSeedUserSession(userKey));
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
        initialSettings={settings}
        panelElement={panelElement}
      />
    </>,
  );
}
