/** Stands in for mail, SMS and push: everything sent lands in `items`, oldest first. */
export function createOutbox(onItem = () => {}) {
  const items = [];
  async function keep(item) {
    items.push(item);
    onItem(item);
  }

  return {
    items,
    mail: { send: (mail) => keep({ channel: 'mail', ...mail }) },
    sms: { send: (sms) => keep({ channel: 'sms', ...sms }) },
    push: {
      send: ({ token, title, body, data }) =>
        keep({ channel: 'push', to: token, subject: title, text: body, data }),
    },
  };
}
