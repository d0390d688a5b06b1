import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { startSmsServer, startSmtpServer } from '@solferd/test/support/services.js';

import { createMailGateway } from '../gateways/mail.js';
import { createSmsGateway } from '../gateways/sms.js';
import { letter } from '../texts/letter.js';
import { codeMail, codeSms } from '../texts/signIn.js';

let smtp, kannel;
before(async () => ([smtp, kannel] = await Promise.all([startSmtpServer(), startSmsServer()])));
after(() => [smtp, kannel].forEach((service) => service.close()));

const sendMail = (mail) => createMailGateway(smtp.settings).send(mail);
const sendSms = (text) => createSmsGateway(kannel.settings).send({ to: '+4740000000', text });

test('mail goes out by SMTP, as text and as HTML', async () => {
  await sendMail({ to: 'kari@example.com', ...codeMail('042917', 'en') });
  const { recipients, raw } = smtp.mails.at(-1);
  assert.deepEqual(recipients, ['kari@example.com']);
  assert.match(raw, /^From: Solferd <post@example.com>/m);
  assert.match(raw, /^Subject: 042917 is your Solferd code/m);
  assert.match(raw, /text\/plain.*text\/html/s);
});

test("people's words stay words in a mail's headers and HTML", async () => {
  const mail = letter('Hello\r\nBcc: other@example.com', [
    '<img src=x>',
    [['Name', '<b>Kari</b>']],
  ]);
  await sendMail({ to: 'kari@example.com', ...mail });
  assert.deepEqual(smtp.mails.at(-1).recipients, ['kari@example.com']);
  assert.doesNotMatch(smtp.mails.at(-1).raw.split('\r\n\r\n')[0], /^Bcc:/m);
  assert.doesNotMatch(mail.html, /<img|<b>Kari/);
});

test('a refused mail fails without naming the address', async () => {
  await assert.rejects(sendMail({ to: 'refused@example.com', ...codeMail('042917', 'nb') }), {
    message: 'Mail failed: 550',
  });
});

test("an SMS keeps its plus sign, its letters and the account's details", async () => {
  await sendSms('Blåbær & 1+1');
  assert.deepEqual(kannel.requests.splice(0), [
    {
      username: 'solferd',
      password: 'secret',
      from: 'Solferd',
      to: '+4740000000',
      text: 'Blåbær & 1+1',
      charset: 'UTF-8',
    },
  ]);
  assert.ok(['nb', 'en'].every((language) => codeSms('042917', language).length <= 70));
});

test('an SMS is sent again after a 5xx, but not after a refusal', async () => {
  kannel.statuses.push(503);
  await sendSms('Again');
  assert.equal(kannel.requests.splice(0).length, 2);

  kannel.statuses.push(403);
  await assert.rejects(sendSms('Once'), { message: 'SMS failed: 403' });
  assert.equal(kannel.requests.length, 1);
});
