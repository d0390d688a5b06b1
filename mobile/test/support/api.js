import axios from 'axios';

export const api = axios.create({ baseURL: process.env.API_URL });

/** An axios client that sends the token of `session`. */
export const createSessionApi = ({ token }) =>
  api.create({ headers: { Authorization: `Bearer ${token}` } });

async function completeSignIn(path, credentials, contact) {
  const { challenge_id } = (await api.post(path, credentials)).data;
  const { items } = (await api.get('/dev/outbox')).data;
  const [code] = items.findLast(({ to }) => to === contact).text.match(/\d{6}/);
  return (await api.post('/auth/verify', { challenge_id, code })).data;
}

/** Creates a booking and signs in to it. `options` is the body of `POST /dev/bookings`. */
export async function createTravellerSession(options = {}) {
  const { booking_number, contact_email: contact } = (await api.post('/dev/bookings', options))
    .data;
  return completeSignIn('/auth/start', { booking_number, contact }, contact);
}

/** The session of a guide at the bookings' destination, which `startServer.mjs` opened. */
export const getGuideSession = () => JSON.parse(process.env.GUIDE_SESSION);
