export const sendMessage = (_entry, _account) => async () => {};
