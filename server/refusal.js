/** A "no" that the caller is meant to see. The app translates it by `code`. */
export class Refusal extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    Object.assign(this, { status, code, details });
  }

  toJSON() {
    return { code: this.code, message: this.message, ...this.details };
  }
}

export const notFound = (what) => new Refusal(404, 'not_found', `${what} not found`);

export const conflict = (code, message, details) => new Refusal(409, code, message, details);

export const tooMany = (code, message, waitMs) =>
  new Refusal(429, code, message, { retry_after_s: Math.ceil(waitMs / 1000) });

/** The input as the schema reads it, or a refusal that names the wrong fields. */
export function parseInput(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const fields = error.issues
    .slice(0, 10)
    .map((issue) => ({ field: issue.path.join('.'), problem: issue.message }));
  const message = fields.map(({ field, problem }) => `${field || 'input'}: ${problem}`).join('; ');
  throw new Refusal(400, 'invalid_request', message, { fields });
}
