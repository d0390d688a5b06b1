import { deburr, range, uniq } from 'es-toolkit';

// How these letters are written on a keyboard that lacks them.
const SPELLED_OUT = { å: 'aa', ø: 'oe', ä: 'ae', ö: 'oe', ü: 'ue' };

/** The words of a text, without case, accents or punctuation. */
export const wordsOf = (text) =>
  deburr(text)
    .toLowerCase()
    .match(/[\p{L}\p{N}]+/gu) ?? [];

const spelledOut = (text) =>
  text
    .normalize()
    .toLowerCase()
    .replace(/[åøäöü]/g, (letter) => SPELLED_OUT[letter]);

/** Every word that should find something with these names. */
export const spellingsOf = (names) =>
  uniq(names.flatMap((name) => [name, spelledOut(name)]).flatMap(wordsOf));

/** A type or an id as a word that nobody can type. */
export const tagOf = (value) => `#${value}`;

/** LIKE patterns for the word with a letter changed, added, dropped or swapped with the next. */
export const typoPatterns = (word) =>
  range(word.length + 1).flatMap((at) => {
    const [head, [letter = '', next = ''], rest] = [
      word.slice(0, at),
      word.slice(at),
      word.slice(at + 2),
    ];
    return [`_${next}`, `_${letter}${next}`, next, next + letter].map((edit) => head + edit + rest);
  });
