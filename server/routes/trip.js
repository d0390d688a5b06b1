import { showTrip, tripVersion } from '../controllers/trip.js';
import { showForecast } from '../controllers/weather.js';
import { idParam } from './params.js';

export const tripRoutes = [
  {
    method: 'get',
    path: '/trip',
    summary: 'All that My Trip and its offline screens show',
    access: ['traveller'],
    version: tripVersion,
    handle: showTrip,
  },
  {
    method: 'get',
    path: '/destinations/:id/weather',
    summary: 'The five-day forecast',
    access: 'public',
    params: idParam,
    handle: showForecast,
  },
];
