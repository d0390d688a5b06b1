export const catalogueRequests = {
  inspiration: () => ({ url: '/inspiration' }),
  search: (params) => ({ url: '/search', params }),
  product: (id) => ({ url: `/products/${id}` }),
};
