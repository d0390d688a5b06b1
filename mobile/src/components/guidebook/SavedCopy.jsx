import { formatSize } from '@solferd/rules/guidebook.js';
import { useState } from 'react';

import { usePocketDispatch } from '../../hooks/usePocket';
import { useWords } from '../../hooks/useWords';
import { downloadDeleted } from '../../store/guidebook/slice';
import { Button } from '../Button';
import { Card } from '../Card';
import { LinkRow } from '../LinkRow';
import { Confirm } from '../Sheet';

export function SavedCopy({ download }) {
  const { t, language, facts, day } = useWords();
  const dispatch = usePocketDispatch();
  const [asking, setAsking] = useState(false);
  const size = formatSize(download.size_bytes, language);

  return (
    <Card variant="tinted">
      <LinkRow
        icon="check-circle-outline"
        tone="plain"
        title={t('guidebook.saved')}
        detail={facts(day(download.downloaded_at), size)}
      />
      <Button
        compact
        variant="secondary"
        icon="trash-can-outline"
        label={t('guidebook.delete')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Confirm
          title={t('guidebook.deleteQuestion')}
          message={t('guidebook.deleteMeans', { size })}
          confirmLabel={t('guidebook.confirmDelete')}
          task={{ run: () => dispatch(downloadDeleted()) }}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}
