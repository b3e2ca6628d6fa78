import { randomUUID } from 'expo-crypto';

import type { Services } from '../../src/native';
import { buildApiUrl } from '../apiUrl';
import { createPreviewDatabase } from './database';
import { previewNetworkMonitor } from './networkMonitor';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { PreviewGradient } from './PreviewGradient';
import { previewTokenStore } from './tokenStore';

export function createPreviewServices(): Services {
  return {
    apiUrl: buildApiUrl(location.href),
    database: createPreviewDatabase(),
    fetch: (request, options) => fetch(request, options),
    generateId: randomUUID,
    networkMonitor: previewNetworkMonitor,
    tokenStore: previewTokenStore,
    DateTimePicker: PreviewDateTimePicker,
    Gradient: PreviewGradient,
  };
}
