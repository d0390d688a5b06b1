import { fireEvent, screen } from '@testing-library/react-native';

import * as shapes from '../src/components/seats/SeatShape';
import { createTravellerSession } from './support/api';
import { renderApp } from './support/renderApp';

const seat = (code) => screen.findByLabelText(new RegExp(`^${code},`));

test('a tap redraws only the seats that changed', async () => {
  const drawing = jest.spyOn(shapes, 'SeatShape');
  await renderApp({ session: await createTravellerSession(), path: '/seats' });

  async function redrawnBy(code) {
    const target = await seat(code);
    drawing.mockClear();
    fireEvent.press(target);
    const inCabin = drawing.mock.calls.map(([props]) => props).filter(({ size }) => !size);
    return inCabin.map(({ look, mark }) => `${look} ${mark}`);
  }

  expect(await redrawnBy('20A')).toEqual(['picked IS']);
  expect(await redrawnBy('20B')).toEqual(['picked JS']);
  expect(await redrawnBy('20C')).toEqual(['standard B', 'picked JS']);
  expect(await redrawnBy('20A')).toEqual(['standard A']);
});
