import { showToast } from './toast';

export const sharing = {
  async shareLink({ title, url }) {
    showToast({ title, body: url });
  },

  async shareFile({ name, type, text }) {
    const href = `data:${type};charset=utf-8,${encodeURIComponent(text)}`;
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
};
