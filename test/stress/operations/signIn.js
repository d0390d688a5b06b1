/** Opens an additional session for a guest, with a code sent by SMS. */
export async function signIn({ fixtures, journal, sms, random }) {
  const { booking_number, contact_phone: contact } = random.pickone(fixtures.guests).booking;
  const challenge = await fixtures.visitor.post('/auth/start', { booking_number, contact });
  if (challenge.status !== 200) return;
  const [code] = sms.requests.findLast(({ to }) => to === contact).text.match(/\b\d{6}\b/);
  const { status } = await fixtures.visitor.post('/auth/verify', { ...challenge.body, code });
  if (status === 200) journal.incrementCounter('sign-ins');
}
