// fast-check arbitraries of bad input, each already encoded for its part of a request.
import fc from 'fast-check';

const SPECIAL_STRINGS = [
  ...['', ' ', '\n', '\0', 'a\0b', '\ud800', 'a\udfffb', '\\u0000', '\u202e', '\u0301', '\ufeff'],
  ...["'", '"', '\\', '%', '_', '{', '$1', 'a:* & !(', '#', '=1+1', 'ß', 'İ', 'ﷺ', '١٢٣٤٥٦٧٨'],
  ...['__proto__', 'constructor', 'toString', 'null', 'undefined', 'NaN', 'Infinity'],
];

const BAD_DATES = [
  ...['2027-02-29', '2027-13-01', '2027-04-31', '0000-00-00', '0000-01-01', '9999-12-31'],
  ...['1900-01-01', '2199-12-31', '+275760-09-14', '-0001-01-01', '24:00', '23:59:60', '00:00'],
  ...['2027-03-28T02:30', '2027-10-31T02:30', '2027-02-30T10:00:00Z', '2032-07-03T24:00:00Z'],
  ...['2032-07-03T06:05:00+23:59', '2032-07-03T06:05:00-16:00', '1900-01-01T00:00:00'],
  ...['2199-12-31T23:59:59Z', `2032-07-03T06:05:00.${'9'.repeat(500)}Z`],
];

const BOUNDARY_NUMBERS = [
  ...['0', '-0', '-1', '0.5', '100', '32768', '2000000000', '2147483647', '2147483648'],
  ...['-2147483648', '-2147483649', '9007199254740991', '9223372036854775808'],
  ...['1e21', '1e308', '1e999', '-1e999', '1e-50', '5e-324'],
];

const WRONG_TYPES = [
  ...['null', 'true', '[]', '{}', '[null]', '[[]]', '{"length":1e9}', '{"__proto__":{"a":1}}'],
  ...['{"toString":1,"valueOf":1}', '{"toJSON":1}', '{"trim":1}', '{"constructor":null}'],
];

const MALFORMED_JSON = ['', '{', '{"a":', "'a'", '"\\x"', 'NaN', '\0'];

// Truncated UTF-8, an encoded surrogate and an overlong NUL.
const MALFORMED_URL_ENCODINGS = ['%', '%E0', '%ED%A0%80', '%C0%80'];

const BAD_HEADERS = [
  ...['gzip', 'br', 'text/plain', 'application/json; charset=utf-16', 'application/json; charset'],
  ...['*', '*;q=0', 'Bearer', 'Bearer a.b.c', 'Bearer eyJhbGciOiJub25lIn0.eyJzaWQiOjF9.'],
];

const repeatedString = fc
  .tuple(
    fc.constantFrom('a', '9', 'a ', 'a.', '@', '😀', 'a😀', '"', '\u0001', 'ﷺ'),
    fc.constantFrom(30, 50, 100, 333, 500, 1000, 4000, 40_000),
  )
  .map(([unit, count]) => unit.repeat(count));

const deeplyNestedJson = fc
  .tuple(fc.constantFrom(['[', ']'], ['{"a":', '}']), fc.constantFrom(50, 2500, 7000, 15_000))
  .map(([[opening, closing], depth]) => `${opening.repeat(depth)}0${closing.repeat(depth)}`);

const createBadString = (foreignIds) =>
  fc.oneof(
    fc.constantFrom(...SPECIAL_STRINGS),
    fc.constantFrom(...BAD_DATES),
    fc.constantFrom(...foreignIds),
    repeatedString,
    fc.string({ unit: 'binary' }),
  );

/** JSON text. Half of it has the type of `validValue`, so that it gets past the type check. */
export function createBadJson(validValue, foreignIds) {
  const string = createBadString(foreignIds).map((value) => JSON.stringify(value));
  const number = fc.constantFrom(...BOUNDARY_NUMBERS);
  const anyType = fc.oneof(
    string,
    number,
    fc.constantFrom(...WRONG_TYPES),
    fc.constantFrom(...MALFORMED_JSON),
    deeplyNestedJson,
    fc.json({ maxDepth: 2 }),
  );
  if (Array.isArray(validValue)) {
    const lengths = fc.constantFrom(0, 2, 10, 101, 500);
    const array = lengths.map((length) => JSON.stringify(Array(length).fill(validValue[0])));
    return fc.oneof(array, anyType);
  }
  if (typeof validValue === 'number') return fc.oneof(number, anyType);
  return typeof validValue === 'string' ? fc.oneof(string, anyType) : anyType;
}

export const createBadUrlComponent = (name, foreignIds) =>
  fc.oneof(
    createBadString(foreignIds)
      .map((value) => encodeURIComponent(value.toWellFormed()))
      // Node rejects a longer request line before the server sees it.
      .filter((encoded) => encoded.length < 15_000),
    fc.constantFrom(...BOUNDARY_NUMBERS, ...MALFORMED_URL_ENCODINGS, `1&${name}=2`),
  );

export const createBadHeader = (foreignIds) =>
  fc.oneof(
    fc.constantFrom(...BAD_HEADERS, 'ÿ'.repeat(5000)),
    fc.constantFrom(...foreignIds),
    fc.string(),
  );
