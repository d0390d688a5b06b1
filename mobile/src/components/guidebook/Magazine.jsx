import { sectionsWhere } from '@solferd/rules/guidebook.js';
import { useState } from 'react';
import { FlatList, View } from 'react-native';

import { useManifest } from '../../hooks/useManifest';
import { useWords } from '../../hooks/useWords';
import { Chips } from '../Chip';
import { Column } from '../Layout';
import { screenContent } from '../Screen';
import { Skeleton } from '../Skeleton';
import { Article } from './Article';
import { Climate } from './Climate';
import { Cover } from './Cover';
import { PracticalFacts } from './PracticalFacts';
import { SavedCopy } from './SavedCopy';

export function Magazine({ download }) {
  const { t } = useWords();
  const manifest = useManifest(download.local_path);
  const [chosen, setChosen] = useState(null);
  if (!manifest) {
    return (
      <View style={screenContent}>
        <Skeleton cards={2} picture={180} />
      </View>
    );
  }

  const { title, country, intro, photo_url, practical, entries } = manifest;
  const entriesIn = (section) => entries.filter((entry) => entry.section === section);
  const sections = sectionsWhere((section) => entriesIn(section).length > 0);
  const open = sections.includes(chosen) ? chosen : sections[0];

  const front = (
    <Column gap="lg">
      <Cover title={title} country={country} intro={intro} photoUrl={photo_url} />
      {sections.length > 1 && (
        <Chips
          label={t('guidebook.contents')}
          options={sections.map((value) => ({ value, label: t(`guidebook.section.${value}`) }))}
          value={open}
          onChange={setChosen}
        />
      )}
      {open === 'facts' && <PracticalFacts practical={practical} />}
      {open === 'facts' && <Climate />}
    </Column>
  );

  return (
    <FlatList
      data={entriesIn(open)}
      renderItem={({ item, index }) => <Article entry={item} number={index + 1} />}
      ListHeaderComponent={front}
      ListFooterComponent={<SavedCopy download={download} />}
      contentContainerStyle={screenContent}
    />
  );
}
