import axios from 'axios';

/** Our server gave no answer: there is no connection, or something else answered in its place. */
export const UNREACHABLE = 'unreachable';

export const failure = (problem) => Object.assign(new Error(problem.code), { problem });

/** Any error as plain data with a `code`, and for the server's own, its `status` and details. */
export const problemOf = (error) => error.problem ?? { code: 'unknown' };

/** Sending the same request again would get the same answer. */
export const isFinal = ({ status }) => status >= 400 && status < 500 && status !== 429;

/** Answers `send(request, { token, language })`, which takes axios's request options. */
export function createClient(apiUrl) {
  const http = axios.create({ baseURL: apiUrl, timeout: 15_000, validateStatus: null });

  return async function send(request, { token, language }) {
    const headers = {
      'Accept-Language': language,
      Authorization: token && `Bearer ${token}`,
      ...request.headers,
    };
    // axios's own error carries the request, and with it any card, so it goes no further.
    const response = await http({ ...request, headers }).catch(() => ({}));
    const { status, data } = response;

    const isOurs = status === 200 ? data && typeof data === 'object' : [204, 304].includes(status);
    if (isOurs) return { status, data: data || null, etag: response.headers.etag };
    throw failure(data?.error?.code ? { ...data.error, status } : { code: UNREACHABLE });
  };
}
