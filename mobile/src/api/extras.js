export const extrasRequests = {
  seatMap: (legId) => ({ url: `/legs/${legId}/seats` }),
  excursions: () => ({ url: '/excursions' }),
  cancelOuting: (id) => ({ method: 'post', url: `/excursion-bookings/${id}/cancel` }),
  goods: (askerId) => ({ url: '/tax-free/products', params: { alcohol_for: askerId } }),
  cancelOrder: (id) => ({ method: 'post', url: `/tax-free/orders/${id}/cancel` }),
};
