export const privacyRequests = {
  erase: () => ({ method: 'delete', url: '/my-data' }),
};
