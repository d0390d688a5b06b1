export const pushRequests = {
  register: (data) => ({ method: 'put', url: '/session/push', data }),
};
