// @date-fns/tz reads offsets through `timeZoneName: 'longOffset'`, which Hermes lacks.
import '@formatjs/intl-getcanonicallocales/polyfill.js';
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-numberformat/polyfill.js';
import '@formatjs/intl-numberformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
import { getRandomValues } from 'expo-crypto';

// uuid calls `crypto.getRandomValues`, which Hermes lacks.
Object.assign(globalThis, { crypto: { getRandomValues } });
