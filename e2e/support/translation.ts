import { i18n } from '../../apps/mobile/src/i18n';

/** Translates a key of the app's catalogues into the locale of the running test. */
export const t = i18n.t;
