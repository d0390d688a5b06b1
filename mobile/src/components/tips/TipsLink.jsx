import { mayWriteTips } from '@solferd/rules/tips.js';
import { router } from 'expo-router';

import { useBookingStatus } from '../../hooks/useBookingStatus';
import { useTrip } from '../../hooks/usePocket';
import { useWords } from '../../hooks/useWords';
import { LinkRow } from '../LinkRow';
import { CATEGORY_LOOKS } from './categories';

export function TipsLink() {
  const { t } = useWords();
  const { booking, destination } = useTrip();
  const mayWrite = mayWriteTips(useBookingStatus(booking));
  return (
    <LinkRow
      {...CATEGORY_LOOKS.general}
      title={t('tips.title')}
      detail={t(mayWrite ? 'tips.readAndShare' : 'tips.read')}
      onPress={() => router.navigate(`/tips/${destination.id}`)}
    />
  );
}
