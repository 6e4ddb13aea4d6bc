export const SETTINGS_FIELD_HINTS = {
  timeZone: 'Decides when a day ends, for due dates and report ranges.',
  reportingYearStartMonth: "The first month of your permit's reporting year.",
  defaultSiteIntervalDays: 'For construction sites that have no interval of their own.',
  dueSoonDays: 'How far ahead the due list looks.',
  tileUrlTemplate:
    "Your agency's own basemap, such as https://tiles.example.org/{z}/{x}/{y}.png. Leave empty to use the built-in map.",
};

const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

export const MONTH_OPTIONS = MONTH_NAMES.map((label, index) => ({
  value: String(index + 1),
  label,
}));

const US_TIME_ZONE_LABELS = new Map([
  ['America/New_York', 'Eastern'],
  ['America/Chicago', 'Central'],
  ['America/Denver', 'Mountain'],
  ['America/Phoenix', 'Arizona'],
  ['America/Los_Angeles', 'Pacific'],
  ['America/Anchorage', 'Alaska'],
  ['Pacific/Honolulu', 'Hawaii'],
  ['America/Puerto_Rico', 'Puerto Rico'],
]);

/** The United States' zones by their common names, then `otherTimeZones` by their IANA names. */
export function listTimeZoneOptions(
  otherTimeZones: readonly string[],
): { value: string; label: string }[] {
  return [...new Set([...US_TIME_ZONE_LABELS.keys(), ...otherTimeZones])].map((value) => ({
    value,
    label: US_TIME_ZONE_LABELS.get(value) ?? value.replaceAll('_', ' '),
  }));
}
