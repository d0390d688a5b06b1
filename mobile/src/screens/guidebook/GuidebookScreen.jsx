import { guidebookRequests } from '../../api/guidebook';
import { DownloadControl } from '../../components/guidebook/DownloadControl';
import { GuidebookOffer } from '../../components/guidebook/GuidebookOffer';
import { Magazine } from '../../components/guidebook/Magazine';
import { Screen } from '../../components/Screen';
import { useOnline } from '../../hooks/useOnline';
import { usePocket, useTrip } from '../../hooks/usePocket';
import { useRemote } from '../../hooks/useRemote';
import { useWords } from '../../hooks/useWords';

export default function GuidebookScreen() {
  const { t } = useWords();
  const { destination } = useTrip();
  const online = useOnline();
  const download = usePocket((pocket) => pocket.guidebook.download);
  const downloading = usePocket((pocket) => Boolean(pocket.guidebook.progress));
  const query = useRemote(guidebookRequests.edition());
  const edition = query.currentData;
  const isNew = edition && edition.version !== download?.version;
  const offered = downloading || (isNew && (online || !download));

  return (
    <Screen
      scroll={!download}
      title={t('guidebook.title')}
      subtitle={destination.name}
      offline={download ? undefined : t('guidebook.offline')}
      footer={offered && <DownloadControl size={edition?.size_bytes} />}>
      {download ? <Magazine download={download} /> : <GuidebookOffer query={query} />}
    </Screen>
  );
}
