import { MINUTE } from '@solferd/rules/dates.js';
import moment from 'moment-timezone';

import { DEMO_BOOKINGS, DEMO_GUIDES } from '../demo/logins.js';
import { TEST_CARDS } from '../standIns/cards.js';
import { html, page, table } from './page.js';

export const MAX_DELAY_MINUTES = 2880;
const OUTBOX_ROWS = 10;

const copyable = (text) => html`<code>${text}</code>`;

function outboxRow({ channel, to, subject, text }) {
  const code = text.match(/\b\d{6}\b/)?.[0];
  const message = subject
    ? html`<details>
        <summary>${subject}</summary>
        <pre>${text}</pre>
      </details>`
    : text;
  return [code && copyable(code), channel, to, message];
}

const flightRow = (flight) => [
  `${flight.flight_no} ${flight.from_iata}–${flight.to_iata}`,
  moment.tz(flight.scheduled_dep, flight.time_zone).format('D MMM HH:mm'),
  flight.bookings.join(', '),
  html`<form method="post" action="/dev/flights">
    <input type="hidden" name="ref" value="${flight.ref}" />
    <label
      >Minutes late
      <input
        type="number"
        name="delayMinutes"
        required
        min="0"
        max="${MAX_DELAY_MINUTES}"
        value="${(flight.latest_dep - flight.scheduled_dep) / MINUTE}"
    /></label>
    <label>Gate <input name="gate" maxlength="10" value="${flight.gate}" /></label>
    <button>Report</button>
  </form>`,
];

export const deskPage = ({ sent, flights }) =>
  page(
    'Solferd dev desk',
    html`<h2>Outbox</h2>
      <p>
        The last ${OUTBOX_ROWS} mails, texts and pushes, newest first. <a href="/dev">Refresh</a>
      </p>
      ${
        sent.length > 0
          ? table(
              ['Code', 'Channel', 'To', 'Message'],
              sent.slice(-OUTBOX_ROWS).reverse().map(outboxRow),
            )
          : html`<p>Nothing yet. Sign in to the app, and the code lands here.</p>`
      }
      <h2>Travellers</h2>
      ${table(
        ['Booking number', 'E-mail', 'Trip'],
        DEMO_BOOKINGS.map((demo) => [
          copyable(demo.booking_number),
          copyable(demo.contact_email),
          demo.story,
        ]),
      )}
      <h2 id="flights">Flights</h2>
      ${table(['Flight', 'Scheduled', 'Bookings', 'Status'], flights.map(flightRow))}
      <h2>Cards</h2>
      <p>Use any future expiry date and any three digits.</p>
      ${table(
        ['Number', 'Outcome'],
        Object.entries(TEST_CARDS).map(([name, number]) => [
          copyable(number),
          name.replaceAll('_', ' '),
        ]),
      )}
      <h2>Guides</h2>
      ${table(
        ['E-mail', 'Name', 'Destination'],
        DEMO_GUIDES.map(({ email, name, destination }) => [copyable(email), name, destination]),
      )}`,
  );
