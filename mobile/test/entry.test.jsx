import { render, screen, userEvent } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { Provider } from 'react-redux';

import '../index';
import { stopStore } from './support/stopStore';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

test("the production entry mounts with the phone's own parts, and reaches Sign In", async () => {
  const [[Root]] = registerRootComponent.mock.calls;
  render(<Root />);

  await userEvent.press(await screen.findByRole('tab', { name: 'My Trip' }));

  expect(await screen.findByLabelText('Booking number')).toBeOnTheScreen();

  const { store } = screen.UNSAFE_getByType(Provider).props;
  screen.unmount();
  stopStore(store);
});
