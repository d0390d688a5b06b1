import pino from 'pino';

// An error's other fields can hold a request, a row or a contact.
const err = (error) => ({ code: error.code, message: error.message, stack: error.stack });

export const createLog = (level, destination = pino.destination({ sync: false })) =>
  pino({ level, serializers: { err } }, destination);
