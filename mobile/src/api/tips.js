export const tipRequests = {
  published: (destinationId, params) => ({ url: `/destinations/${destinationId}/tips`, params }),
  own: () => ({ url: '/tips' }),
  submit: (data) => ({ method: 'post', url: '/tips', data }),
  withdraw: (id) => ({ method: 'delete', url: `/tips/${id}` }),
  toReview: (status) => ({ url: '/review/tips', params: { status } }),
  judge: (tip, to) => ({
    method: 'put',
    url: `/review/tips/${tip.id}`,
    data: { from: tip.status, to },
  }),
};
