import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';

import { formatCalendarDate, formatExpiry } from './dateFormats';
import { formatCount, formatMoneyShort } from './numberFormats';
import { englishResources } from './en';
import { hindiResources } from './hi';

export const LANGUAGES = [
  { value: 'en', label: 'English' },
  { value: 'hi', label: 'हिन्दी' },
];

// Hermes has no Intl.PluralRules. i18next then selects `_one` for a count of 1 and `_other` for
// the rest, which suits both languages.
i18n.use(initReactI18next).init({
  resources: { en: englishResources, hi: hindiResources },
  lng: 'en',
  fallbackLng: 'en',
  ns: Object.keys(englishResources),
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text. HTML renderers escape their own input.
  interpolation: { escapeValue: false },
});

const { formatter } = i18n.services;
formatter.add('grouped', formatCount);
formatter.add('money', formatMoneyShort);
formatter.add('expiry', formatExpiry);
formatter.add('calendarDate', (value, language) => formatCalendarDate(value, { language }));

export { i18n };
