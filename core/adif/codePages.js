import { TextDecoder } from '@exodus/bytes/encoding.js';
import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';

/**
 * What an operator may name as a file's encoding. A label shows the script itself, so it needs no translation.
 * @type {{name: string, label: string, languages: string[]}[]}
 */
export const CODE_PAGES = [
  { name: 'windows-1252', label: 'Windows-1252 · é ñ ü', languages: [] },
  { name: 'windows-1250', label: 'Windows-1250 · č ł ő', languages: ['pl'] },
  { name: 'windows-1251', label: 'Windows-1251 · Кириллица', languages: ['ru', 'uk'] },
  { name: 'windows-1253', label: 'Windows-1253 · Ελληνικά', languages: [] },
  { name: 'windows-1254', label: 'Windows-1254 · ğ ı ş', languages: ['tr'] },
  { name: 'windows-1255', label: 'Windows-1255 · עברית', languages: [] },
  { name: 'windows-1256', label: 'Windows-1256 · العربية', languages: [] },
  { name: 'windows-1257', label: 'Windows-1257 · ā ė ķ', languages: [] },
  { name: 'windows-874', label: 'Windows-874 · ไทย', languages: [] },
  { name: 'shift_jis', label: 'Shift JIS · 日本語', languages: ['ja'] },
  { name: 'euc-kr', label: 'EUC-KR · 한국어', languages: ['ko'] },
  { name: 'gbk', label: 'GBK · 简体中文', languages: ['zh-Hans'] },
  { name: 'big5', label: 'Big5 · 繁體中文', languages: ['zh-Hant'] },
  { name: 'macintosh', label: 'Mac Roman', languages: [] },
  // For a file in which only a few bytes are damaged.
  { name: 'utf-8', label: 'UTF-8', languages: [] },
];

const PREVIEW_VALUES = 4;
const PREVIEW_LENGTH = 60;

/** The code page that Windows has in a language, as the first to show. @param {string} language */
export const usualCodePage = language =>
  (CODE_PAGES.find(({ languages }) => languages.includes(language)) ?? CODE_PAGES[0]).name;

/**
 * The first few values that a code page makes a difference to, a character for each byte and a line for each value.
 * No code page that we offer has the bytes of `<`, `>` or a line end inside a character.
 * @param {Uint8Array[]} pieces
 */
export function sampleOf(pieces) {
  const values = pieces
    .map(piece => latin1toString(piece))
    .join('')
    .split(/<[^<>]*>|[\r\n]/)
    .filter(value => /[\x80-\xff]/.test(value));
  return [...new Set(values)].slice(0, PREVIEW_VALUES).join('\n');
}

/** A sample as a code page reads it. @param {string} sample @param {string} codePage */
export const previewOf = (sample, codePage) =>
  new TextDecoder(codePage)
    .decode(latin1fromString(sample))
    .split('\n')
    .map(value => value.trim().slice(0, PREVIEW_LENGTH));
