import { MINUTE } from '@solferd/rules/dates.js';

import { ask, makeResort, reply, written } from '../../support/chat.js';
import {
  createLoadingScenes,
  createOfflineScene,
  DAY_IN_MINUTES,
  pressButton,
  reconnect,
  retryLoading,
  selectTab,
  waitForText,
} from '../steps.js';

const createParty = (name) => [
  { name, birth_date: '1988-02-14' },
  { name: `Emil ${name.split(' ').at(-1)}`, birth_date: '2019-06-02' },
];

async function runInPast({ clock }, minutesAgo, action) {
  clock.advance(-minutesAgo * MINUTE);
  const result = await action();
  clock.advance(minutesAgo * MINUTE);
  return result;
}

/** Seeds an answered question from yesterday, a notice, and a question `waitMinutes` old. */
async function seedConversation(server, waitMinutes) {
  const resort = await makeResort(server);
  const [traveller, guide] = await Promise.all([resort.traveller(), resort.guide()]);
  const firstQuestion = await runInPast(server, DAY_IN_MINUTES, () =>
    ask(traveller, 'Hi! Where do we get beach towels?'),
  );
  await runInPast(server, DAY_IN_MINUTES - 6, () =>
    reply(guide, firstQuestion, 'At the pool bar, from 9. Bring your room card.'),
  );
  await runInPast(server, 90, () =>
    guide.post('/notices', written('The market by the harbour is open until 14 today.')),
  );
  await runInPast(server, waitMinutes, () => ask(traveller, 'Is there a pharmacy near the hotel?'));
  await server.sweep();
  return { resort, traveller, guide };
}

async function openAsk(app, { booking }) {
  await app.signIn(booking);
  await selectTab(app, 'tabs.ask');
}

async function openRecentConversation({ app, server }) {
  await openAsk(app, (await seedConversation(server, 4)).traveller);
}

async function openBusyInbox({ app, server }) {
  const { resort, guide, traveller: firstTraveller } = await seedConversation(server, 34);
  const same_flights_as = firstTraveller.booking.booking_number;

  async function seedQuestion(name, minutesAgo, text, bookingOptions) {
    const travellers = createParty(name);
    const traveller = await resort.traveller({ travellers, same_flights_as, ...bookingOptions });
    return runInPast(server, minutesAgo, () => ask(traveller, text));
  }

  await seedQuestion('Håkon Bjørnstad', 22, 'The air conditioning in room 214 has stopped.', {
    hotel: `${resort.destination}-2`,
  });
  await seedQuestion('Amina Østby', 3, 'Can we still join the boat trip tomorrow?');
  await seedQuestion('Lars Vik', 300, 'Can we borrow a cot?', {
    same_flights_as: null,
    departs_in_min: 2 * DAY_IN_MINUTES,
  });
  await reply(
    guide,
    await seedQuestion('Sunniva Moe', 8, 'When is breakfast?'),
    'From 7 to 10:30.',
  );
  await app.signInAsGuide(guide.guide);
}

async function openThread({ app, server }) {
  const { guide } = await seedConversation(server, 23);
  await app.signInAsGuide(guide.guide);
  await app.button('Ingrid Solheim').click();
}

async function openNotice({ app }) {
  await pressButton(app, 'notice.new');
  await waitForText(app, 'notice.title');
}

export const sequences = [
  {
    ...createLoadingScenes('ask', '/thread/messages*', openRecentConversation),

    async ask({ app }) {
      await retryLoading(app);
      await waitForText(app, 'chat.markers.delivered');
    },

    async 'ask-offline'({ app }) {
      await app.goOffline();
      await waitForText(app, 'chat.offline');
      await app.sendMessage('We need something for sunburn.');
      await waitForText(app, 'chat.markers.waiting');
    },

    async 'ask-escalated'({ app, server }) {
      server.clock.advance(30 * MINUTE);
      await server.sweep();
      await reconnect(app, 'chat.offline');
      await app.field(app.t('chat.write')).fill('Hello? '.repeat(144));
      await waitForText(app, 'chat.escalated');
    },
  },
  {
    async 'ask-empty'({ app, server }) {
      await openAsk(app, await server.traveller());
      await waitForText(app, 'chat.emptyTitle');
    },
  },
  {
    ...createLoadingScenes('inbox', '/threads*', openBusyInbox),

    async inbox({ app }) {
      await retryLoading(app);
      await waitForText(app, 'inbox.escalated');
    },

    async 'inbox-answered-offline'({ app }) {
      await selectTab(app, 'inbox.filters.answered');
      await app.button('Sunniva Moe').waitFor();
      await app.goOffline();
      await waitForText(app, 'inbox.offline');
    },

    async notice({ app }) {
      await reconnect(app, 'inbox.offline');
      await openNotice({ app });
      await app.field(app.t('notice.text')).fill('The airport bus leaves 30 minutes earlier.');
      await selectTab(app, 'notice.kinds.flights');
      await app.role('radio').first().click();
    },

    async 'notice-sent'({ app }) {
      await pressButton(app, 'notice.send', { count: 1 });
      await waitForText(app, 'notice.afterwards');
    },
  },
  {
    async 'inbox-empty'({ app, server }) {
      const resort = await makeResort(server);
      await app.signInAsGuide((await resort.guide()).guide);
      await waitForText(app, 'inbox.empty.open');
      await waitForText(app, 'notifications.offer.guide');
    },

    ...createLoadingScenes('notice', '/notices/audiences', openNotice),

    async 'notice-nobody-offline'({ app }) {
      await retryLoading(app);
      await waitForText(app, 'notice.about.everyone', { count: 0 });
      await app.goOffline();
      await waitForText(app, 'notice.offline');
    },
  },
  {
    ...createLoadingScenes('thread', '/threads/*/messages*', openThread),

    async thread({ app }) {
      await retryLoading(app);
      await app.button('SF 613').waitFor();
    },

    'thread-offline': createOfflineScene('chat.offline'),

    async 'thread-close'({ app }) {
      await reconnect(app, 'chat.offline');
      await pressButton(app, 'inbox.close');
      await waitForText(app, 'inbox.closeTitle');
    },

    async 'thread-booking'({ app }) {
      await pressButton(app, 'inbox.backToThread');
      await app.button('SF 613').click();
      await app.text('Jonas Solheim').waitFor();
    },
  },
];
