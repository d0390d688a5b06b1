import { isAnyOf } from '@reduxjs/toolkit';

import { i18n } from '../../i18n';
import { restored } from '../persistence';
import { languageChosen, selectLanguage } from './slice';

export function watchSettings(listen) {
  listen({
    matcher: isAnyOf(restored, languageChosen),
    effect: (_action, { getState }) => i18n.changeLanguage(selectLanguage(getState())),
  });
}
