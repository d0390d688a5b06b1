import nodemailer from 'nodemailer';

const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000 };

export function createMailGateway({ SMTP_URL, MAIL_FROM }) {
  // Given an address, nodemailer takes its options from the query alone.
  const url = new URL(SMTP_URL);
  url.search = new URLSearchParams({ ...TIMEOUTS, ...Object.fromEntries(url.searchParams) });
  const transport = nodemailer.createTransport(url.href, { from: MAIL_FROM });

  return {
    send: ({ to, subject, text, html }) =>
      transport.sendMail({ to: { address: to }, subject, text, html }).catch((error) => {
        // The mail server's own words often quote the address.
        throw new Error(`Mail failed: ${error.responseCode ?? error.code}`);
      }),
  };
}
