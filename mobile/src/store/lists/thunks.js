export const sendListEdit = (_entry, _account) => async () => {};
