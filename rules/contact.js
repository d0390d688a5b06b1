import { parsePhoneNumberFromString } from 'libphonenumber-js';

import { text } from './fields.js';

// Copying from a contact card brings invisible direction marks along.
const withoutSpaces = (typed) => typed.replace(/[\s\u200b-\u200f\u202a-\u202e]/g, '');

// Lets letters such as æ, ø and å through, but nothing that could name a second recipient.
const EMAIL = /^[^@,;:<>()[\]"\\]+@(?:[^@,;:<>()[\]"\\.]+\.)+[^@,;:<>()[\]"\\.]{2,}$/;

function asEmail(typed) {
  const address = withoutSpaces(typed).toLowerCase();
  return EMAIL.test(address) ? address : undefined;
}

function asPhone(typed) {
  const phone = parsePhoneNumberFromString(withoutSpaces(typed), 'NO');
  return phone?.isPossible() ? phone.number : undefined;
}

/** A stored E.164 `number` with its digits grouped, such as `+34 928 00 00 01`. */
export const formatPhoneNumber = (number) =>
  parsePhoneNumberFromString(number).formatInternational();

export const isEmail = (value) => value.includes('@');

const normalised = (read, problem) => text(254).transform(read).refine(Boolean, problem);

// Each gives the one form that is stored and compared: lower case, or E.164.
export const email = normalised(asEmail, 'not_an_email');
export const phone = normalised(asPhone, 'not_a_phone_number');
export const contact = normalised(
  (typed) => (isEmail(typed) ? asEmail(typed) : asPhone(typed)),
  'not_email_or_phone',
);
