import { EVENTS } from '@solferd/rules/events.js';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { chatRequests, OWN_THREAD } from '../src/api/chat';
import { api, createTravellerSession } from './support/api';
import { renderApp } from './support/renderApp';

test('a message goes by socket, and what the socket missed is fetched', async () => {
  const session = await createTravellerSession({ departs_in_min: -3000 });
  const headers = { Authorization: `Bearer ${session.token}` };
  const store = (message) =>
    act(async () => (await api.post('/thread/messages', message, { headers })).data);
  const { realtime } = await renderApp({ session, path: '/ask' });
  const emit = (type, data) => act(async () => realtime.emit(type, data));
  await screen.findByText('What can we help with?');

  fireEvent.changeText(screen.getByLabelText('Write a message'), 'Is the pool heated?');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await screen.findByText('Sent');
  await emit(EVENTS.messageDelivered, await store(realtime.sent[0].data));
  expect(await screen.findByText('Delivered')).toBeOnTheScreen();

  await store({ client_id: 'second', text: 'Never announced' });
  await emit(EVENTS.messageNew, await store({ client_id: 'third', text: 'From the other phone' }));
  expect(await screen.findByText('Never announced')).toBeOnTheScreen();

  const fetches = jest.spyOn(chatRequests, 'messages');
  await emit(EVENTS.ready);
  await emit(EVENTS.messageNew, await store({ client_id: 'fourth', text: 'In step' }));
  await screen.findByText('In step');
  expect(fetches.mock.calls).toEqual([[OWN_THREAD, 3]]);
});
