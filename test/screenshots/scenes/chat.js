import { MINUTE } from '@solferd/rules/dates.js';

import { ask, makeResort, reply, written } from '../../support/chat.js';
import { breakDown, DAY_IN_MINUTES, shows, stall } from '../steps.js';

const party = (name) => [
  { name, birth_date: '1988-02-14' },
  { name: `Emil ${name.split(' ').at(-1)}`, birth_date: '2019-06-02' },
];

async function minutesAgo({ clock }, minutes, act) {
  clock.advance(-minutes * MINUTE);
  const result = await act();
  clock.advance(minutes * MINUTE);
  return result;
}

/** A question and its answer yesterday, a notice, and a question that has `waited` so many minutes. */
async function conversation(server, waited = 4) {
  const resort = await makeResort(server);
  const [traveller, guide] = await Promise.all([resort.traveller(), resort.guide()]);
  const first = await minutesAgo(server, DAY_IN_MINUTES, () =>
    ask(traveller, 'Hi! Where do we get beach towels?'),
  );
  await minutesAgo(server, DAY_IN_MINUTES - 6, () =>
    reply(guide, first, 'At the pool bar, from 9. Bring your room card.'),
  );
  await minutesAgo(server, 90, () =>
    guide.post('/notices', written('The market by the harbour is open until 14 today.')),
  );
  const question = await minutesAgo(server, waited, () =>
    ask(traveller, 'Is there a pharmacy near the hotel?'),
  );
  await server.sweep();
  return { resort, traveller, guide, question };
}

async function openAsk({ app }, { booking }) {
  await app.signIn(booking);
  await app.tab(app.t('tabs.ask')).click();
}

async function askAfresh(stage, options) {
  await openAsk(stage, await (await makeResort(stage.server)).traveller(options));
}

async function busyInbox({ app, server }) {
  const { resort, guide, traveller: first } = await conversation(server, 34);
  const same_flights_as = first.booking.booking_number;
  async function question(name, minutes, text, options) {
    const traveller = await resort.traveller({
      travellers: party(name),
      same_flights_as,
      ...options,
    });
    return minutesAgo(server, minutes, () => ask(traveller, text));
  }
  await question('Håkon Bjørnstad', 22, 'The air conditioning in room 214 has stopped.', {
    hotel: `${resort.destination}-2`,
  });
  await question('Amina Østby', 3, 'Can we still join the boat trip tomorrow?');
  await question('Lars Vik', 300, 'Can we borrow a cot?', {
    same_flights_as: null,
    departs_in_min: 2 * DAY_IN_MINUTES,
  });
  await reply(guide, await question('Sunniva Moe', 8, 'When is breakfast?'), 'From 7 to 10:30.');
  await app.signInAsGuide(guide.guide);
  await shows(app, 'inbox.escalated');
}

async function emptyInbox({ app, server }) {
  await app.signInAsGuide((await (await makeResort(server)).guide()).guide);
}

async function openThread({ app, server }) {
  const { guide } = await conversation(server, 23);
  await app.signInAsGuide(guide.guide);
  await app.button('Ingrid Solheim').click();
}

async function openNotice(stage, inbox) {
  await inbox(stage);
  await stage.app.button(stage.app.t('notice.new')).click();
}

export const scenes = {
  async ask(stage) {
    await openAsk(stage, (await conversation(stage.server)).traveller);
    await shows(stage.app, 'chat.markers.delivered');
  },

  async 'ask-escalated'(stage) {
    await openAsk(stage, (await conversation(stage.server, 34)).traveller);
    await stage.app.field(stage.app.t('chat.write')).fill('Hello? '.repeat(144));
    await shows(stage.app, 'chat.escalated');
  },

  async 'ask-empty'(stage) {
    await askAfresh(stage, { departs_in_min: 20 * DAY_IN_MINUTES });
    await shows(stage.app, 'chat.emptyTitle');
  },

  async 'ask-offline'(stage) {
    const { app } = stage;
    await scenes.ask(stage);
    await app.goOffline();
    await shows(app, 'chat.offline');
    await app.field(app.t('chat.write')).fill('We need something for sunburn.');
    await app.button(app.t('chat.send')).click();
    await shows(app, 'chat.markers.waiting');
  },

  async 'ask-loading'(stage) {
    await stall(stage, '/thread/messages*');
    await askAfresh(stage);
    await stage.app.role('progressbar').waitFor();
  },

  async 'ask-error'(stage) {
    await breakDown(stage, '/thread/messages*');
    await askAfresh(stage);
    await shows(stage.app, 'common.notLoaded');
  },

  inbox: busyInbox,

  async 'inbox-answered-offline'(stage) {
    await busyInbox(stage);
    await stage.app.tab(stage.app.t('inbox.filters.answered')).click();
    await stage.app.button('Sunniva Moe').waitFor();
    await stage.app.goOffline();
    await shows(stage.app, 'inbox.offline');
  },

  async 'inbox-empty'(stage) {
    await emptyInbox(stage);
    await shows(stage.app, 'inbox.empty.open');
    await shows(stage.app, 'notifications.offer.guide');
  },

  async 'inbox-loading'(stage) {
    await stall(stage, '/threads*');
    await emptyInbox(stage);
    await stage.app.role('progressbar').waitFor();
  },

  async 'inbox-error'(stage) {
    await breakDown(stage, '/threads*');
    await emptyInbox(stage);
    await shows(stage.app, 'common.notLoaded');
  },

  async thread(stage) {
    await openThread(stage);
    await stage.app.button('SF 613').waitFor();
  },

  async 'thread-loading'(stage) {
    await stall(stage, '/threads/*/messages*');
    await openThread(stage);
    await stage.app.role('progressbar').waitFor();
  },

  async 'thread-error-offline'(stage) {
    await breakDown(stage, '/threads/*/messages*');
    await openThread(stage);
    await shows(stage.app, 'common.notLoaded');
    await stage.app.goOffline();
    await shows(stage.app, 'chat.offline');
  },

  async 'thread-booking'(stage) {
    await openThread(stage);
    await stage.app.button('SF 613').click();
    await stage.app.text('Jonas Solheim').waitFor();
  },

  async 'thread-close'(stage) {
    await scenes.thread(stage);
    await stage.app.button(stage.app.t('inbox.close')).click();
    await shows(stage.app, 'inbox.closeTitle');
  },

  async notice(stage) {
    const { app } = stage;
    await openNotice(stage, busyInbox);
    await app.field(app.t('notice.text')).fill('The airport bus leaves 30 minutes earlier.');
    await app.tab(app.t('notice.kinds.flights')).click();
    await app.role('radio').first().click();
  },

  async 'notice-sent'(stage) {
    await scenes.notice(stage);
    await stage.app.button(stage.app.t('notice.send', { count: 1 })).click();
    await shows(stage.app, 'notice.afterwards');
  },

  async 'notice-loading'(stage) {
    await stall(stage, '/notices/audiences');
    await openNotice(stage, emptyInbox);
    await shows(stage.app, 'notice.title');
    await stage.app.role('progressbar').waitFor();
  },

  async 'notice-error'(stage) {
    await breakDown(stage, '/notices/audiences');
    await openNotice(stage, emptyInbox);
    await shows(stage.app, 'common.notLoaded');
  },

  async 'notice-nobody-offline'(stage) {
    await openNotice(stage, emptyInbox);
    await shows(stage.app, 'notice.about.everyone', { count: 0 });
    await stage.app.goOffline();
    await shows(stage.app, 'notice.offline');
  },
};
