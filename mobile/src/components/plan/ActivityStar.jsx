import { usePocket, usePocketDispatch } from '../../hooks/usePocket';
import { useWords } from '../../hooks/useWords';
import { starToggled } from '../../store/plan/slice';
import { haptics } from '../../utils/haptics';
import { IconButton } from '../Button';

export function ActivityStar({ activity }) {
  const { t } = useWords();
  const dispatch = usePocketDispatch();
  const starred = usePocket((pocket) => pocket.stars.includes(activity.id));

  function toggle() {
    haptics.pick();
    dispatch(starToggled(activity.id));
  }

  return (
    <IconButton
      role="checkbox"
      aria-checked={starred}
      variant={starred ? 'navy' : 'secondary'}
      color={starred ? 'gold' : 'navy'}
      icon={starred ? 'star' : 'star-outline'}
      label={t('plan.star', { title: activity.title })}
      onPress={toggle}
    />
  );
}
