import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { api, createTravellerSession } from './support/api';
import { renderApp } from './support/renderApp';

test("an item that is added with the keyboard's key, and then ticked, reaches the server", async () => {
  const session = await createTravellerSession();
  await renderApp({ session, path: '/lists' });

  const field = await screen.findByLabelText('New item');
  fireEvent.changeText(field, 'Borrow a snorkel');
  fireEvent(field, 'submitEditing');
  await userEvent.press(await screen.findByRole('checkbox', { name: 'Borrow a snorkel' }));
  expect(screen.getByRole('checkbox', { name: 'Borrow a snorkel' })).toBeChecked();

  const headers = { Authorization: `Bearer ${session.token}` };
  await waitFor(async () => {
    const [first] = (await api.get('/trip', { headers })).data.list_items;
    expect(first).toMatchObject({ text: 'Borrow a snorkel', done: true });
  });
});
