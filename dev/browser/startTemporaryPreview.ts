import { createPreviewTemplate } from './previewTemplate';

/** Starts a freshly seeded backend and its preview on free ports. stopPreview deletes their data. */
export async function startTemporaryPreview() {
  const template = await createPreviewTemplate();
  const preview = await template.startPreview();
  return {
    url: preview.url,
    async stopPreview() {
      await preview.stopPreview();
      await template.deleteData();
    },
  };
}
