export const tripRequests = {
  trip: (etag) => ({ url: '/trip', headers: { 'If-None-Match': etag } }),
  weather: (destinationId) => ({ url: `/destinations/${destinationId}/weather` }),
};
