import { oldEnoughFor } from '@solferd/rules/taxFree.js';

import { usePocketDispatch, useTrip } from '../../hooks/usePocket';
import { useHomeToday } from '../../hooks/useTripToday';
import { useWords } from '../../hooks/useWords';
import { askerChanged } from '../../store/taxFree/slice';
import { Button } from '../Button';
import { Card } from '../Card';
import { LinkRow } from '../LinkRow';

/** Norwegian law lets alcohol be listed only to someone of age who has asked to see it. */
export function AlcoholRequest({ disabled }) {
  const { t } = useWords();
  const dispatch = usePocketDispatch();
  const today = useHomeToday();
  const ofAge = useTrip().travellers.filter((one) => oldEnoughFor('wine', one, today));

  return (
    <Card>
      <LinkRow
        icon="card-account-details-outline"
        title={t(ofAge.length > 0 ? 'taxFree.whoAsks' : 'taxFree.nobodyOfAge')}
        detail={t('taxFree.ageLimits')}
      />
      {ofAge.map(({ id, name }) => (
        <Button
          key={id}
          compact
          variant="tinted"
          label={t('taxFree.showTo', { name })}
          disabled={disabled}
          onPress={() => dispatch(askerChanged(id))}
        />
      ))}
    </Card>
  );
}
