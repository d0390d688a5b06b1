import axios from 'axios';

export const api = axios.create({ baseURL: process.env.API_URL });

async function finishSignIn(path, details, contact) {
  const { challenge_id } = (await api.post(path, details)).data;
  const { items } = (await api.get('/dev/outbox')).data;
  const [code] = items.findLast(({ to }) => to === contact).text.match(/\d{6}/);
  return (await api.post('/auth/verify', { challenge_id, code })).data;
}

/** A session on a new booking. `wish` is the body of `POST /dev/bookings`. */
export async function travellerSession(wish = {}) {
  const { booking_number, contact_email: contact } = (await api.post('/dev/bookings', wish)).data;
  return finishSignIn('/auth/start', { booking_number, contact }, contact);
}
