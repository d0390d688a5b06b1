const named = (key) => `secret/${key}`;

export const secrets = {
  get: async (key) => localStorage.getItem(named(key)),
  set: async (key, value) => localStorage.setItem(named(key), value),
  remove: async (key) => localStorage.removeItem(named(key)),
};
