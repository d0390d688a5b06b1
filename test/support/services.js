// Local servers that speak the outside services' protocols, for the real gateway clients to call.
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { callbackify } from 'node:util';

import { createCardProcessor } from '@solferd/dev/standIns/cards.js';
import express from 'express';
import { SMTPServer } from 'smtp-server';

import { serve } from './serve.js';

/** `mails` keeps each one's envelope `recipients` and `raw` text. It refuses `refused@…`. */
export async function startSmtpServer() {
  const mails = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('refused@') ? new Error(`No mailbox ${address}`) : null),
    onData: callbackify(async (stream, { envelope }) => {
      mails.push({
        recipients: envelope.rcptTo.map(({ address }) => address),
        raw: await text(stream),
      });
    }),
  });
  // A sender that is killed resets its connection.
  smtp.on('error', () => {});
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const settings = {
    SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`,
    MAIL_FROM: 'Solferd <post@example.com>',
  };
  return { mails, settings, close: () => smtp.close() };
}

/** Kannel's `sendsms`. `requests` keeps each query, and `statuses` are answered before any 202. */
export async function startSmsServer() {
  const requests = [];
  const statuses = [];
  const { url, close } = await serve(
    express().get('/cgi-bin/sendsms', ({ query }, response) => {
      requests.push({ ...query });
      response.status(statuses.shift() ?? 202).send('0: Accepted for delivery');
    }),
  );
  return {
    requests,
    statuses,
    close,
    settings: { SMS_URL: `${url}/cgi-bin/sendsms?username=solferd&password=secret&from=Solferd` },
  };
}

/** The gateway of docs/card-gateway.md, in front of the stand-in processor. `interfere` is middleware. */
export async function startCardGateway(interfere = (_request, _response, next) => next()) {
  const key = 'a-gateway-key';
  const cards = createCardProcessor((reference) => `${url}/bank/${reference}`);
  const answer =
    (act) =>
    async ({ params: { reference }, body }, response) =>
      response.json(await act(reference, body));

  const { url, close } = await serve(
    express()
      .post(
        '/bank/:reference',
        answer((reference) => cards.answerBank(reference, true)),
      )
      .use((request, response, next) =>
        request.get('Authorization') === `Bearer ${key}` ? next() : response.sendStatus(401),
      )
      .use(express.json(), interfere)
      .put(
        '/charges/:reference',
        answer((reference, body) => cards.charge({ ...body, reference })),
      )
      .get('/charges/:reference', answer(cards.lookUp))
      .post('/charges/:reference/cancel', answer(cards.cancel))
      .put(
        '/refunds/:reference',
        answer((reference, body) => cards.refund({ ...body, reference })),
      )
      // The processor throws for the test card that times out.
      .use((_error, _request, response, _next) => response.sendStatus(504)),
  );
  return { cards, close, settings: { CARD_GATEWAY_URL: url, CARD_GATEWAY_KEY: key } };
}
