import { startTemporaryPreview } from '../../dev/browser/startTemporaryPreview';

export default async function setUpPreview() {
  const { url, stopPreview } = await startTemporaryPreview();
  // Each worker evaluates playwright.config.ts again, with this environment.
  process.env.PREVIEW_URL = url;
  return stopPreview;
}
