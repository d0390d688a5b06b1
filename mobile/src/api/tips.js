export const tipRequests = {
  published: (destinationId, params) => ({ url: `/destinations/${destinationId}/tips`, params }),
};
