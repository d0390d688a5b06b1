import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { card, formatCardNumber, formatExpiry } from '../card.js';
import { travellerDetails } from '../checkout.js';
import { contact } from '../contact.js';
import { date, text } from '../fields.js';
import { languageFor } from '../languages.js';
import { holdsFor } from './support.js';

const problemOf = (schema, value) => schema.safeParse(value).error?.issues[0].message;

test('a contact has one form however it is typed', () => {
  for (const typed of [
    '400 00 000',
    '0047 40000000',
    '+47 400-00-000',
    '\u202a+47 40 00 00 00\u202c',
    '(+47) 40000000',
  ]) {
    assert.equal(contact.parse(typed), '+4740000000');
  }
  assert.equal(contact.parse(' Bjørn.Berg @Example.NO '), 'bjørn.berg@example.no');
});

test('an address can never name a second recipient', () => {
  for (const typed of [
    'a@example.no,b@example.no',
    'a@example.no\nBcc: b@example.no',
    'A <a@example.no>',
    'a@example',
    '123',
  ]) {
    assert.equal(problemOf(contact, typed), 'not_email_or_phone');
  }
});

test('reading a contact twice changes nothing, and nothing typed makes it throw', () => {
  holdsFor(
    fc.oneof(fc.emailAddress(), fc.stringMatching(/^\+?[\d ]{6,14}$/), fc.string()),
    (typed) => {
      const { data } = contact.safeParse(typed);
      assert.equal(data && contact.parse(data), data);
    },
  );
});

test("text that can't be stored, and dates that don't exist, are refused", () => {
  assert.equal(problemOf(text(10), 'a\0b'), 'unreadable_character');
  assert.equal(problemOf(text(10), 'a\ud83c'), 'unreadable_character');
  assert.equal(problemOf(text(10), '   '), 'required');
  assert.equal(text(10).parse(' sol 🌞 '), 'sol 🌞');
  assert.equal(problemOf(date, '2027-02-29'), 'not_a_date');
  assert.equal(problemOf(date, '0000-01-01'), 'not_a_date');
});

test('card fields are shaped as they are typed', () => {
  assert.equal(formatCardNumber('4111-1111-11111111'), '4111 1111 1111 1111');
  assert.equal(formatCardNumber('378282246310005'), '3782 822463 10005');
  assert.deepEqual(['3', '12', '123', '1/29', '329', '03/2029', '03/'].map(formatExpiry), [
    '03',
    '12',
    '12/3',
    '01/29',
    '03/29',
    '03/29',
    '03',
  ]);
  holdsFor(fc.stringMatching(/^\d{0,19}$/), (digits) => {
    assert.equal(formatCardNumber(digits).replaceAll(' ', ''), digits);
  });
});

test('a mistyped number and a past expiry are caught', () => {
  const valid = {
    number: '4111 1111 1111 1111',
    expiry: `12/${new Date().getFullYear() + 1}`,
    cvc: '123',
  };
  assert.equal(card.parse(valid).number, '4111111111111111');
  assert.equal(problemOf(card, { ...valid, number: '4111 1111 1111 1112' }), 'not_a_card_number');
  assert.equal(problemOf(card, { ...valid, expiry: '01/20' }), 'not_an_expiry');
});

test('Norwegian phones get Bokmål, and all others English', () => {
  assert.deepEqual(['nb-NO', 'nn', 'no', 'nl-NL', 'sv', undefined].map(languageFor), [
    'nb',
    'nb',
    'nb',
    'en',
    'en',
    'en',
  ]);
});

test("a traveller's name needs two letters, in any script", () => {
  const getNameProblem = (name) =>
    problemOf(travellerDetails, { travellers: [{ name, birth_date: '1990-01-01' }] });
  for (const name of ['A', '123 😀']) assert.equal(getNameProblem(name), 'not_a_name');
  for (const name of ['Åse Ø', '李明']) assert.equal(getNameProblem(name), undefined);
});
