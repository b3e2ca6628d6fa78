import '@expo/metro-runtime';

import { registerApp } from '../src/registerApp';
import { createPreviewServices } from './preview/services';
import { loadFonts } from './preview/fonts';
import { reportBrowserFontScale } from './preview/fontScale';
import { enableTextAreaAutoSizing } from './preview/textAreas';

enableTextAreaAutoSizing();
reportBrowserFontScale();
void loadFonts().then(() => registerApp(createPreviewServices()));
