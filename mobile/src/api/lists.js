export const listRequests = {
  edit: (data) => ({ method: 'post', url: '/lists/edits', data }),
};
