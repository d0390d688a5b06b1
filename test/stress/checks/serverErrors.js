// The first line of an error that a terminated database connection causes.
const CONNECTION_ERROR =
  /^.*(terminating connection|Connection terminated|not queryable|ECONNRESET|EPIPE)/;

export const checkServerErrors = ({ journal }) => [
  ...journal.crashes.map((output) => `A server crashed:\n${output}`),
  ...journal.serverErrors.filter((stack) => !CONNECTION_ERROR.test(stack)),
];
