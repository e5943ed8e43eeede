/** The preview's entry point: starts the app with the stand-ins. */
import { createRoot } from 'react-dom/client';

import { App } from '../../src/app/App';
import { PhotoPickerSheet } from '../stand-ins/PhotoPickerSheet';
import { PhoneScreen } from './PhoneScreen';
import { createPreviewAdapters } from './previewAdapters';
import { previewSettingsSchema } from './previewSettings';

const settings = previewSettingsSchema.parse(
  Object.fromEntries(new URLSearchParams(location.search)),
);
const container = document.body.appendChild(document.createElement('main'));

createRoot(container).render(
  <PhoneScreen>
    <App adapters={createPreviewAdapters(settings)} apiUrl={settings.apiUrl} />
    <PhotoPickerSheet />
  </PhoneScreen>,
);
