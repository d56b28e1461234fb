import closeWithGrace from 'close-with-grace';

import { startTemporaryPreview } from '../../dev/browser/startTemporaryPreview';

const { url, stopPreview } = await startTemporaryPreview();
closeWithGrace(() => stopPreview());
console.log(`Preview: ${url}`);
