/** Queues `mail` to the contact, or an SMS of `smsText` if the contact has no e-mail address. */
export async function queueContactMessage({ db, queue }, contact, { mail, smsText }) {
  const { contact_email, contact_phone } = contact;
  if (contact_email) await queue.add(db, 'mail', [{ to: contact_email, ...mail }]);
  else if (contact_phone) await queue.add(db, 'sms', [{ to: contact_phone, text: smsText }]);
}
