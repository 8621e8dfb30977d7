import { createInstance } from 'i18next';
import english from './english/index.js';

/** Has no React dependency: the location task and the replay tool build phrases with it too. */
export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  interpolation: { escapeValue: false },
});
