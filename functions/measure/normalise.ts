// The zero of each script whose digits a phone's keyboard may give: Arabic, Persian, Devanagari, Bengali, full width.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xff10];

function westernDigit(digit: string): string {
  const code = digit.charCodeAt(0);
  return String(code - ZEROS.find((zero) => code >= zero && code < zero + 10)!);
}

/** Brings typed text to plain digits, quotes, dashes, fractions and single spaces. */
export function normalise(text: string): string {
  if (/^[\d.]*$/.test(text)) return text;
  return text
    .toLowerCase()
    .replace(/[\u200b-\u200f\u202a-\u202e\ufeff]/g, '')
    .replace(/[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef\uff10-\uff19]/g, westernDigit)
    .replace(/[¼-¾⅐-⅞]/g, (fraction) => ` ${fraction.normalize('NFKC')}`)
    .replace(/[\u066b\uff0e]/g, '.')
    .replace(/[⁄∕]/g, '/')
    .replace(/[‘’‛′´`ʼ]/g, "'")
    .replace(/[“”„″]|''/g, '"')
    .replace(/[\u2010-\u2015−]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(/ ?([/-]) ?/g, '$1')
    .trim();
}
