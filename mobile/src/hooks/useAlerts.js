import { addListener } from '@reduxjs/toolkit';
import { EVENTS } from '@solferd/rules/events.js';
import { usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useStore } from 'react-redux';

import { frameOf } from '../store/connection/slice';
import { selectWanted } from '../store/notifications/slice';
import { forAccount, refreshRequested } from '../store/pocket';
import { selectLanguage } from '../store/settings/slice';
import { useParts } from './useParts';

/** Shows each alert once, by whichever way it comes, unless its screen is already open. */
export function useAlerts() {
  const store = useStore();
  const { notifications } = useParts();
  const pathname = usePathname();
  const seen = useRef(new Set());

  useEffect(() => {
    const isNews = ({ id, account }) =>
      !seen.current.has(id) && account in store.getState().pockets;

    function show(alert) {
      const state = store.getState();
      const inView = alert.account === state.accounts.activeId && alert.path === pathname;
      seen.current.add(alert.id);
      if (!inView && selectWanted(state, alert.topic)) notifications.show(alert);
    }

    function fromSocket({ payload: { texts, ...frame }, meta: { account } }) {
      const alert = { ...frame, ...texts[selectLanguage(store.getState())], account };
      if (isNews(alert)) show(alert);
    }

    function fromPush(alert) {
      if (!isNews(alert)) return;
      show(alert);
      // No socket brought the alert, so none has brought what it tells of.
      store.dispatch(forAccount(alert.account, refreshRequested()));
    }

    const stops = [
      store.dispatch(addListener({ actionCreator: frameOf(EVENTS.alert), effect: fromSocket })),
      notifications.onPush(fromPush),
    ];
    return () => stops.forEach((stop) => stop());
  }, [notifications, pathname, store]);
}
