import { screen } from '@testing-library/react-native';

import { travellerSession } from './support/api';
import { renderApp } from './support/renderApp';

test('Flights renders', async () => {
  await renderApp({ session: await travellerSession(), path: '/flights' });
  expect(await screen.findByText('SF 613')).toBeOnTheScreen();
});
