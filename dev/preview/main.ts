import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

// Skia binds to CanvasKit when it is first imported, so the app is imported afterwards.
await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
const { launchPreview } = await import('./launchPreview');
await launchPreview();
