// Accents, Hebrew and Arabic vowel points, and invisible joiners. Other combining marks, such as
// the vowels of Indic scripts and Thai, are letters of the word and stay.
const IGNORED =
  // eslint-disable-next-line no-misleading-character-class
  /[\u0300-\u036f\u1ab0-\u1aff\u1dc0-\u1dff\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\u0640\u064b-\u065f\u0670\u00ad\u200b-\u200f\ufe00-\ufe0f]/g;

// Letters that Unicode does not decompose, and the quotes that phones put in for straight ones.
const PLAIN: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '\0': ' ',
};
const SPECIAL = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

export const isAscii = (text: string): boolean => !/[^ -~\t\r\n]/.test(text);

/** Text as it is compared: without case or accents, in any script. */
export function fold(text: string): string {
  if (isAscii(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(SPECIAL, (letter) => PLAIN[letter] ?? letter)
    .normalize('NFC');
}

export const wordsOf = (text: string): string[] => [
  ...new Set(fold(text).split(/\s+/).filter(Boolean)),
];
