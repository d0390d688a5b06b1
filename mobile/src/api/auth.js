export const authRequests = {
  startTraveller: (data) => ({ method: 'post', url: '/auth/start', data }),
  startGuide: (data) => ({ method: 'post', url: '/auth/guide/start', data }),
  verify: (data) => ({ method: 'post', url: '/auth/verify', data }),
  account: () => ({ url: '/session' }),
  signOut: () => ({ method: 'delete', url: '/session' }),
};
