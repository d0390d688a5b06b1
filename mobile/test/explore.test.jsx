import { isFilm } from '@solferd/rules/search.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';

import { api } from './support/api';
import { renderApp } from './support/renderApp';

const press = async (name) => {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
};

async function productWithFilm() {
  const { items } = (await api.get('/search')).data;
  const answers = await Promise.all(items.map(({ id }) => api.get(`/products/${id}`)));
  return answers.find(({ data }) => data.hotel && data.media_urls.some(isFilm)).data;
}

test('a product found on Explore has its pin, plays its film and is shared as a link to the app', async () => {
  const { id, name, hotel, media_urls } = await productWithFilm();
  const sharing = { shareLink: jest.fn(async () => {}) };
  await renderApp({ sharing });
  await screen.findByRole('button', { name: 'See trips' });

  fireEvent.changeText(screen.getByLabelText('Place, country or hotel'), name);
  fireEvent.press((await screen.findAllByText(name))[0]);
  await press('Share');
  expect(sharing.shareLink).toHaveBeenCalledWith({ title: name, url: `solferd://product/${id}` });
  expect(screen.UNSAFE_getByType('Marker').props.coordinate).toEqual({
    latitude: hotel.lat,
    longitude: hotel.lng,
  });

  expect(useVideoPlayer).not.toHaveBeenCalled();
  await press('Play the film');
  expect(useVideoPlayer).toHaveBeenCalledWith(process.env.API_URL + media_urls.find(isFilm));
  const player = useVideoPlayer.mock.results[0].value;
  expect(player.play).toHaveBeenCalledTimes(1);

  act(() => player.emit('statusChange', { status: 'error' }));
  expect(screen.getByText(/The film didn't load/)).toBeOnTheScreen();
});
