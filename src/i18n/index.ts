import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import actions from './locales/en/actions.json';
import apps from './locales/en/apps.json';
import calendar from './locales/en/calendar.json';
import chat from './locales/en/chat.json';
import common from './locales/en/common.json';
import errors from './locales/en/errors.json';
import home from './locales/en/home.json';
import settings from './locales/en/settings.json';
import signIn from './locales/en/signIn.json';
import voice from './locales/en/voice.json';

const en = { actions, apps, calendar, chat, common, errors, home, settings, signIn, voice };

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en },
  // Hermes has no Intl.PluralRules; i18next then applies its built-in one/other rule.
  lng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt them.
  interpolation: { escapeValue: false },
});
