import { DateTime } from 'luxon';
import { i18n } from '../i18n/index.js';

/** `formatName` is a key under `dateFormats` in the strings. The result is in local time. */
export const formatDate = (isoDate, formatName) =>
  DateTime.fromISO(isoDate, { locale: 'en-US' }).toFormat(i18n.t(`dateFormats.${formatName}`));
