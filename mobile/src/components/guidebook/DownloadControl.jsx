import { formatSize } from '@solferd/rules/guidebook.js';

import { useOnline } from '../../hooks/useOnline';
import { usePocket, usePocketDispatch } from '../../hooks/usePocket';
import { useWords } from '../../hooks/useWords';
import { downloadStarted, downloadStopped } from '../../store/guidebook/slice';
import { Button } from '../Button';
import { Column, Row } from '../Layout';
import { Meter } from '../Meter';
import { ProblemNotice } from '../Notice';
import { Text } from '../Text';

/** The button that downloads or updates a guidebook of `size` bytes, and then its progress. */
export function DownloadControl({ size }) {
  const { t, language } = useWords();
  const online = useOnline();
  const dispatch = usePocketDispatch();
  const { download, progress, problem } = usePocket((pocket) => pocket.guidebook);
  const inWords = (bytes = 0) => formatSize(bytes, language);

  if (progress) {
    const { loaded, total } = progress;
    return (
      <Row gap="lg">
        <Column grow gap="xs">
          <Text variant="label">{t('guidebook.downloading')}</Text>
          <Meter label={t('guidebook.downloading')} color="navy" value={loaded} max={total} />
          <Text variant="small" color="muted">
            {t('guidebook.progress', { loaded: inWords(loaded), total: inWords(total) })}
          </Text>
        </Column>
        <Button
          compact
          variant="secondary"
          label={t('common.cancel')}
          onPress={() => dispatch(downloadStopped())}
        />
      </Row>
    );
  }

  return (
    <>
      <ProblemNotice problem={problem && { ...problem, size: inWords(problem.needed_bytes) }} />
      {download && !problem && (
        <Text variant="label" color="muted" align="center">
          {t('guidebook.newEdition')}
        </Text>
      )}
      <Button
        icon="download"
        label={t(download ? 'guidebook.update' : 'guidebook.download', { size: inWords(size) })}
        disabled={!online}
        onPress={() => dispatch(downloadStarted(size))}
      />
    </>
  );
}
