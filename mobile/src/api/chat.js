/** The key of a traveller's one thread. A guide's threads go by their ids. */
export const OWN_THREAD = 'own';

const pathOf = (key) => (key === OWN_THREAD ? '/thread' : `/threads/${encodeURIComponent(key)}`);

export const chatRequests = {
  messages: (key, after) => ({ url: `${pathOf(key)}/messages`, params: { after } }),
  send: (key, data) => ({ method: 'post', url: `${pathOf(key)}/messages`, data }),
  inbox: () => ({ url: '/inbox' }),
  threads: (status) => ({ url: '/threads', params: { status } }),
  booking: (key) => ({ url: `${pathOf(key)}/booking` }),
  close: (key, data) => ({ method: 'post', url: `${pathOf(key)}/close`, data }),
  audiences: () => ({ url: '/notices/audiences' }),
  notice: (data) => ({ method: 'post', url: '/notices', data }),
};
