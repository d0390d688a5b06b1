import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { CallRow } from '../src/components/trip/CallRow';
import '../src/i18n';

function pressCallRow() {
  render(<CallRow number="+34 928 00 00 01" title="Call the hotel" />);
  fireEvent.press(screen.getByRole('button', { name: /Call the hotel/ }));
}

test('a call row opens the dialler with the number', () => {
  Linking.openURL.mockResolvedValueOnce(true);

  pressCallRow();

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+34928000001');
});

test('a call row shows the number on a device with no dialler', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No activity found to handle the intent'));

  pressCallRow();

  expect(await screen.findByText(/The number is \+34 928 00 00 01/)).toBeOnTheScreen();
});
