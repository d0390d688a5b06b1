import { useDispatch } from 'react-redux';

import { useTask } from '../../hooks/useTask';
import { useWords } from '../../hooks/useWords';
import { askPermission } from '../../store/notifications/thunks';
import { Button } from '../Button';

/** The one way to the phone's own question about notifications. */
export function AllowButton({ style }) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const ask = useTask(() => dispatch(askPermission()));
  return (
    <Button
      compact
      variant="navy"
      label={t('notifications.turnOn')}
      busy={ask.busy}
      onPress={ask.run}
      style={style}
    />
  );
}
