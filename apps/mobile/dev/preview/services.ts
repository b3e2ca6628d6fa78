import { randomUUID } from 'expo-crypto';

import type { Services } from '../../src/native';
import { buildApiUrl } from '../apiUrl';
import { createDevBilling } from '../billing';
import { previewStoreHost } from '../billing/previewStoreHost';
import { createPreviewDatabase } from './database';
import { createPreviewFileSharer } from './fileSharer';
import { previewNetworkMonitor } from './networkMonitor';
import { createPreviewNotifier } from './notifier';
import { createPreviewPhotoDevice } from './photoDevice';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { PreviewGradient } from './PreviewGradient';
import { createPreviewSpeechRecognizer } from './speechRecognizer';
import { previewTokenStore } from './tokenStore';

export function createPreviewServices(): Services {
  return {
    apiUrl: buildApiUrl(location.href),
    billing: createDevBilling(buildApiUrl(location.href), previewStoreHost),
    database: createPreviewDatabase(),
    fetch: (request, options) => fetch(request, options),
    fileSharer: createPreviewFileSharer(),
    generateId: randomUUID,
    networkMonitor: previewNetworkMonitor,
    notifier: createPreviewNotifier(),
    openSocket: url => new WebSocket(url),
    photoDevice: createPreviewPhotoDevice(),
    speechRecognizer: createPreviewSpeechRecognizer(),
    tokenStore: previewTokenStore,
    DateTimePicker: PreviewDateTimePicker,
    Gradient: PreviewGradient,
  };
}
