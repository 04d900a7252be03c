import { buildPreview } from '@mitaine/dev/preview-build';

/** Every worker serves this build, even if a source changes during the run. */
export default async function buildOnce() {
  process.env.PREVIEW_FOLDER = await buildPreview();
}
