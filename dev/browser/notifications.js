import { showToast } from './toast';

const PERMISSION = 'phone/notifications';
const PUSH_TOKEN = 'phone/push-token';
const LONGEST_TIMEOUT = 2 ** 31 - 1;

const timers = [];
const dismissers = [];
let openTap;

const permission = async () => localStorage.getItem(PERMISSION) ?? 'askable';

async function show(notification) {
  dismissers.push(showToast({ ...notification, onPress: () => openTap?.(notification) }));
}

/** Toasts, for as long as the page is open. Pushes land in the dev outbox instead. */
export const notifications = {
  permission,
  show,

  async askPermission() {
    localStorage.setItem(PERMISSION, 'granted');
    return permission();
  },

  async openSettings() {
    localStorage.removeItem(PERMISSION);
    location.reload();
  },

  async pushAddress() {
    const token =
      localStorage.getItem(PUSH_TOKEN) ?? `browser-${Math.random().toString(36).slice(2)}`;
    localStorage.setItem(PUSH_TOKEN, token);
    return { token, platform: 'android' };
  },

  async schedule(reminders) {
    timers.splice(0).forEach(clearTimeout);
    for (const reminder of reminders) {
      const wait = reminder.at - Date.now();
      if (wait < LONGEST_TIMEOUT) timers.push(setTimeout(show, wait, reminder));
    }
  },

  clearShown: async () => dismissers.splice(0).forEach((dismiss) => dismiss()),

  onTap(listener) {
    openTap = listener;
    return () => (openTap = undefined);
  },

  // A browser has neither channels nor pushes.
  async nameChannel() {},
  onPush: () => () => {},
};
