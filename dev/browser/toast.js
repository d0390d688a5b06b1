import './toast.css';

const SHOWN_MS = 8000;

const element = (tag, properties) => Object.assign(document.createElement(tag), properties);

const tray = element('aside', {
  className: 'toasts',
  ariaLabel: 'From the phone',
  ariaLive: 'polite',
});

/** Stands in for what a phone shows outside the app. */
export function showToast({ title, body, onPress }) {
  const toast = element('button');
  const dismiss = () => {
    toast.remove();
    if (!tray.hasChildNodes()) tray.remove();
  };
  toast.append(element('strong', { textContent: title }), element('span', { textContent: body }));
  toast.addEventListener('click', () => {
    dismiss();
    onPress?.();
  });
  tray.append(toast);
  document.body.append(tray);
  setTimeout(dismiss, SHOWN_MS);
  return dismiss;
}
