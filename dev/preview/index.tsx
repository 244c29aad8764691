import { clear } from 'idb-keyval';
import { createRoot } from 'react-dom/client';
import { Dimensions } from 'react-native';
import { App } from '../../src/App';
import { createPreviewAdapters } from './adapters/createPreviewAdapters';
import { ControlPanel } from './ControlPanel';
import { consumeUrlParameters } from './optionStore';
import { patchReactNativeWeb } from './patchReactNativeWeb';
import { PreviewRoot } from './PreviewRoot';
import { seedPreview } from './seedPreview';

function getElement(id: string): HTMLElement {
  return document.getElementById(id) as HTMLElement;
}

function simulateTextScale(fontScale: number) {
  const applyFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
  getElement('phone').style.setProperty('--text-scale', String(fontScale));
}

async function startPreview() {
  const { data, now, textScale = '1', systemBars } = consumeUrlParameters();
  if (data) await clear();
  const { adapters, controls } = await createPreviewAdapters(now ? new Date(now) : new Date());
  if (data) await seedPreview(adapters, data);

  patchReactNativeWeb();
  window.previewControls = controls;
  simulateTextScale(Number(textScale));
  createRoot(getElement('panel')).render(<ControlPanel controls={controls} />);
  createRoot(getElement('app')).render(
    <PreviewRoot phoneElement={getElement('phone')} forceSystemBars={systemBars === 'visible'}>
      <App adapters={adapters} />
    </PreviewRoot>,
  );
}

void startPreview();
