import { render, screen, userEvent } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import '../index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

test("the production entry mounts with the phone's own parts, and reaches Sign In", async () => {
  const [[Root]] = registerRootComponent.mock.calls;
  render(<Root />);

  await userEvent.press(await screen.findByRole('tab', { name: 'My Trip' }));

  expect(await screen.findByLabelText('Booking number')).toBeOnTheScreen();
});
