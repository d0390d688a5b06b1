import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { api } from './support/api';
import { renderApp } from './support/renderApp';

async function pressButton(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

async function requestCode(bookingNumber, contact) {
  await renderApp({ path: '/sign-in' });
  fireEvent.changeText(await screen.findByLabelText('Booking number'), bookingNumber);
  fireEvent.changeText(screen.getByLabelText('E-mail or phone number'), contact);
  await pressButton('Send me a code');
}

const createBooking = async () => (await api.post('/dev/bookings', {})).data;

if (Platform.OS === 'ios') {
  test('VoiceOver announces a failed sign-in', async () => {
    const { booking_number } = await createBooking();
    await requestCode(booking_number, 'someone.else@example.com');
    await screen.findByText('Booking not found');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringMatching(/^Booking not found\. Check the number/),
    );
  });
}

if (Platform.OS === 'android') {
  test('the hardware back button returns from the code step to the filled form', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const { booking_number, contact_email } = await createBooking();
    await requestCode(booking_number, contact_email);
    await screen.findByLabelText('6-digit code');

    const [, handleBackPress] = addEventListener.mock.lastCall;
    await act(async () => handleBackPress());

    expect(screen.getByLabelText('Booking number')).toHaveDisplayValue(booking_number);
  });
}

test('the wizard reports a missing birth date next to Continue', async () => {
  const [product] = (await api.get('/search')).data.items;
  await renderApp({ path: `/product/${product.id}` });
  await pressButton('Book');
  await pressButton('Continue');
  await screen.findByText('Who is travelling?');
  await pressButton('Continue');

  expect(await screen.findByText('Enter a birth date for each traveller.')).toBeOnTheScreen();
});
