import { disassemble } from 'es-hangul';
import { deburr, memoize } from 'es-toolkit';

const KATAKANA_OFFSET = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);

function convertToHiragana(katakana: string): string {
  return String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_OFFSET);
}

/**
 * Removing marks also removes kana voicing, so that サメ finds ジンベエザメ.
 * Memoized because these steps are slow without a JIT compiler, and texts share most characters.
 */
const normalizeCharacter = memoize((character: string) =>
  deburr(disassemble(character).normalize('NFKD'))
    .toLowerCase()
    .replace(/[\p{M}'‘’ʻ]/gu, '')
    .replace(/[^\p{L}\p{N}]/gu, ' ')
    .replace(/[ァ-ヶ]/g, convertToHiragana),
);

/**
 * Removes differences of case, accent, width and kana type, and turns punctuation into spaces.
 * Hangul becomes its keystrokes, so that a syllable in composition is a prefix of the finished word.
 */
export function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[^a-z0-9 ]/gu, normalizeCharacter)
    .trim();
}
