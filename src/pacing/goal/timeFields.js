import { MAX_PACE_SEC_PER_KM } from './limits.js';

// A target time is edited as three strings, [hours, minutes, seconds]. A blank field is 0.
export const EMPTY_TIME_FIELDS = ['', '', ''];

const SEPARATOR_PATTERN = /[:.,\s]+/;
// Later parts need two digits and one kind of separator: "1.5" and "24:30.5" are not h:mm:ss.
const PASTED_TIME_PATTERN = /^\d+([:.,\s])\d\d(\1\d\d)?$/;
const isDigits = (text) => /^\d*$/.test(text);
const padField = (value) => String(value).padStart(2, '0');

/** Returns the total in seconds, or NaN when a field holds anything but digits. */
export function parseTimeFields(fields) {
  if (!fields.every(isDigits)) return NaN;
  const [hours, minutes, seconds] = fields.map(Number);
  return hours * 3600 + minutes * 60 + seconds;
}

export const createTimeFields = (totalSeconds) => [
  String(Math.floor(totalSeconds / 3600)),
  padField(Math.floor(totalSeconds / 60) % 60),
  padField(totalSeconds % 60),
];

/** Carries overflow (90 minutes becomes 1:30). A blank field stays blank, ready for typing. */
export function normalizeTimeFields(fields) {
  const totalSeconds = parseTimeFields(fields);
  if (!Number.isSafeInteger(totalSeconds)) return fields;
  return createTimeFields(totalSeconds).map((text, index) =>
    fields[index] === '' && Number(text) === 0 ? '' : text,
  );
}

// One digit completes the hours unless `distanceKm` allows a two-digit time that starts with it.
function isFieldComplete(index, text, distanceKm) {
  if (text.length !== 1) return text.length > 1;
  const maxHours = (distanceKm * MAX_PACE_SEC_PER_KM) / 3600;
  const canTakeSecondDigit = text !== '0' && Number(text) * 10 <= maxHours;
  return index === 0 && !canTakeSecondDigit;
}

/**
 * Applies `text`, typed or pasted into the field at `index`. A pasted h:mm:ss or mm:ss fills all
 * three fields. `shouldAdvance` is true when focus belongs in the next field.
 */
export function editTimeField({ fields, index, text, distanceKm }) {
  const cleanText = text.normalize('NFKC').trim();
  const parts = cleanText.split(SEPARATOR_PATTERN).filter(Boolean);
  if (PASTED_TIME_PATTERN.test(cleanText)) {
    return { fields: normalizeTimeFields(['0', ...parts].slice(-3)), shouldAdvance: false };
  }
  const isNumeric = parts.length <= 1 && parts.every(isDigits);
  const value = isNumeric ? parts.join('') : text;
  const hasSeparator = SEPARATOR_PATTERN.test(text);
  return {
    fields: fields.map((field, fieldIndex) => (fieldIndex === index ? value : field)),
    shouldAdvance:
      isNumeric && value !== '' && (hasSeparator || isFieldComplete(index, value, distanceKm)),
  };
}
