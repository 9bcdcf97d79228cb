import { FixedOffsetZone, IANAZone, type Zone } from 'luxon';
import { WINDOWS_TO_IANA_MAP } from 'windows-iana';

const AREAS = 'Europe America Asia Australia Africa Pacific Atlantic Indian US Canada'.split(' ');
const OFFSET = /^\(?(?:UTC|GMT)\s*(?:([+-])(\d\d?)(?:[:.]?(\d\d))?)?\)?\s*(.*)$/is;

/** `Eastern Standard Time`, `Eastern Daylight Time` and `Eastern Time (US & Canada)` are one zone. */
const stemOf = (name: string) =>
  name
    .toLowerCase()
    .replace(/ (standard |daylight |summer )?time\b| \((us (&|and) )?canada\)|(?<!zone) \d$/g, '');

const windowsZones = new Map<string, string>([
  ...WINDOWS_TO_IANA_MAP.filter(({ territory }) => territory === '001').map(
    ({ windowsName, iana }) => [stemOf(windowsName), iana[0]] as const,
  ),
  ...Object.entries({
    // Changed or added since the package's table was made.
    'central asia': 'Asia/Bishkek',
    'mountain (mexico)': 'America/Mazatlan',
    alberta: 'America/Edmonton',
    'british columbia': 'America/Vancouver',
    manitoba: 'America/Winnipeg',
    // Display names that mention no city of the IANA database.
    brasilia: 'America/Sao_Paulo',
    'indiana (east)': 'America/Indiana/Indianapolis',
    'west central africa': 'Africa/Lagos',
  }),
]);

/** Intl takes other abbreviations too, but reads BST as Bangladesh. */
const ABBREVIATIONS = new Map([
  ['est', 'eastern'],
  ['edt', 'eastern'],
  ['cdt', 'central'],
  ['mdt', 'mountain'],
  ['pst', 'pacific'],
  ['pdt', 'pacific'],
  ['cet', 'w. europe'],
  ['cest', 'w. europe'],
]);

export function ianaZone(name: string | undefined): Zone | null {
  const zone = name ? IANAZone.create(name) : null;
  return zone?.isValid ? zone : null;
}

function windowsZone(name: string): Zone | null {
  const stem = stemOf(name);
  return ianaZone(windowsZones.get(ABBREVIATIONS.get(stem) ?? stem));
}

/** `/mozilla.org/20050126_1/America/New_York` and its like. */
function prefixedZone(name: string): Zone | null {
  const segments = name.split('/');
  const tails = [3, 2].map((length) => segments.slice(-length).join('/'));
  if (/\/(UTC|GMT)$/i.test(name)) return FixedOffsetZone.utcInstance;
  return segments.length > 1 ? (ianaZone(tails[0]) ?? ianaZone(tails[1])) : null;
}

/** The zone's offsets in winter and in summer, in minutes. */
function offsetsOf(zone: Zone): number[] {
  const year = new Date().getUTCFullYear();
  return [0, 6].map((month) => zone.offset(Date.UTC(year, month)));
}

function zonesOfPlaces(places: string): Zone[] {
  return places
    .split(/[,;/:]/, 8)
    .map((place) => place.trim())
    .flatMap((place) => [
      windowsZone(place),
      ...AREAS.map((area) => ianaZone(`${area}/${place.replaceAll(' ', '_')}`)),
    ])
    .filter((zone) => zone !== null);
}

/** `(UTC+01:00) Amsterdam, Berlin, Bern`, with or without its offset, and a bare `UTC+11`. */
function displayedZone(name: string): Zone | null {
  const match = OFFSET.exec(name);
  if (!match) return zonesOfPlaces(name)[0] ?? null;
  const [, sign, hours = 0, minutes = 0, places] = match;
  const offset = (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  const fixed = FixedOffsetZone.instance(offset);
  if (!places || /^coordinated universal/i.test(places)) return fixed;

  const candidates = zonesOfPlaces(places);
  const within = (minutes: number) =>
    candidates.find((zone) => Math.abs(Math.min(...offsetsOf(zone)) - offset) <= minutes);
  // An old label still shows the offset from before its country changed it.
  const named = within(0) ?? within(60);
  if (named) return named;
  // The offset alone will do only where nobody who has it changes their clocks.
  const isAmbiguous = [...windowsZones.values()].some((each) => {
    const offsets = offsetsOf(ianaZone(each) ?? fixed);
    return Math.min(...offsets) === offset && Math.max(...offsets) !== offset;
  });
  return isAmbiguous ? null : fixed;
}

/** The zone meant by a name that the file does not define, or null rather than a guess. */
export function namedZone(name: string): Zone | null {
  if (/^(UTC|GMT|Z)$/i.test(name)) return FixedOffsetZone.utcInstance;
  const isAbbreviation = /^[a-z]{3}$/i.test(name);
  return (
    windowsZone(name) ??
    (isAbbreviation ? null : ianaZone(name)) ??
    prefixedZone(name) ??
    displayedZone(name)
  );
}
