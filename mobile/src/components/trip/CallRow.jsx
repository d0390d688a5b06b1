import { openURL } from 'expo-linking';
import { useState } from 'react';

import { useWords } from '../../hooks/useWords';
import { LinkRow } from '../LinkRow';
import { Notice } from '../Notice';

/** A `LinkRow` that dials `number`. `openURL` rejects on a device with no dialler. */
export function CallRow({ number, ...rowProps }) {
  const { t } = useWords();
  const [failed, setFailed] = useState(false);

  function dialNumber() {
    setFailed(false);
    openURL(`tel:${number.replace(/\s/g, '')}`).catch(() => setFailed(true));
  }

  return (
    <>
      <LinkRow icon="phone-outline" onPress={dialNumber} {...rowProps} />
      {failed && <Notice tone="warning" message={t('trip.callFailed', { number })} />}
    </>
  );
}
