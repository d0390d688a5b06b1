import { render, screen, userEvent } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('../src/config/build', () => ({ API_URL: 'http://127.0.0.1:1', HAS_MAPS_KEY: true }));

jest.mock('axios', () => ({ create: () => () => Promise.reject(new Error('No network')) }));

test("the production entry mounts with the phone's own parts, and reaches Sign In", async () => {
  require('../index');
  const [[Root]] = registerRootComponent.mock.calls;
  render(<Root />);

  await userEvent.press(await screen.findByRole('tab', { name: 'My Trip' }, { timeout: 60_000 }));

  expect(await screen.findByLabelText('Booking number')).toBeOnTheScreen();
});
