export const checkoutRequests = {
  departures: (productId) => ({ url: `/products/${productId}/departures` }),
  departure: (id) => ({ url: `/departures/${id}` }),
  start: (data) => ({ method: 'post', url: '/checkouts', data }),
  collectSession: () => ({ method: 'post', url: '/checkout/session' }),
};
