/** The browser entry point. */
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { createRoot } from 'react-dom/client';
import { createBrowserDevice, type BrowserDevice } from './browser-device';
import { DevPanel } from './panel/DevPanel';
import { simulationStore } from './simulation-store';

declare global {
  interface Window {
    sayleaf: { device: BrowserDevice; simulationStore: typeof simulationStore };
  }
}

async function startPage(): Promise<void> {
  const [device] = await Promise.all([
    createBrowserDevice(),
    LoadSkiaWeb({ locateFile: () => canvasKitUrl }),
  ]);
  // Skia's modules read CanvasKit as soon as they are imported.
  const { App } = await import('../../App');
  createRoot(document.querySelector('main')!).render(<App device={device} />);

  const panel = window.parent.document.getElementById('dev-panel');
  if (panel) {
    createRoot(panel).render(<DevPanel device={device} />);
  }
  // The browser tests drive the same controls as the panel.
  window.sayleaf = { device, simulationStore };
}

startPage().catch(error => {
  document.body.textContent = `The page could not start: ${error.message}`;
  throw error;
});
