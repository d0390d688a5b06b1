import { sectionsWhere } from '@solferd/rules/guidebook.js';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useManifest } from '../../hooks/useManifest';
import { useTrip } from '../../hooks/usePocket';
import { useWords } from '../../hooks/useWords';
import { colors, spacing } from '../../theme';
import { Chips } from '../Chip';
import { Column } from '../Layout';
import { screenContent } from '../Screen';
import { Skeleton } from '../Skeleton';
import { TypicalWeather } from '../weather/TypicalWeather';
import { Article } from './Article';
import { Cover } from './Cover';
import { PracticalFacts } from './PracticalFacts';
import { SavedCopy } from './SavedCopy';

export function Magazine({ download }) {
  const { t } = useWords();
  const { booking, destination } = useTrip();
  const manifest = useManifest(download.local_path);
  const [selectedSection, setSelectedSection] = useState(null);
  if (!manifest) {
    return (
      <View style={screenContent}>
        <Skeleton cards={2} picture={180} />
      </View>
    );
  }

  const { title, country, intro, photo_url, practical, entries } = manifest;
  const getEntries = (section) => entries.filter((entry) => entry.section === section);
  const sections = sectionsWhere((section) => getEntries(section).length > 0);
  const activeSection = sections.includes(selectedSection) ? selectedSection : sections[0];
  const showsCover = activeSection === sections[0];
  const showsFacts = activeSection === 'facts';

  const header = (
    <Column gap="lg">
      {showsCover && <Cover title={title} country={country} intro={intro} photoUrl={photo_url} />}
      {showsFacts && <PracticalFacts practical={practical} />}
      {showsFacts && <TypicalWeather destination={destination} date={booking.start_date} />}
    </Column>
  );

  return (
    <>
      {sections.length > 1 && (
        <View style={styles.sectionBar}>
          <Chips
            label={t('guidebook.contents')}
            options={sections.map((value) => ({ value, label: t(`guidebook.section.${value}`) }))}
            value={activeSection}
            onChange={setSelectedSection}
          />
        </View>
      )}
      <FlatList
        key={activeSection}
        data={getEntries(activeSection)}
        renderItem={({ item, index }) => <Article entry={item} number={index + 1} />}
        ListHeaderComponent={showsCover || showsFacts ? header : null}
        ListFooterComponent={<SavedCopy download={download} />}
        contentContainerStyle={screenContent}
      />
    </>
  );
}

const styles = StyleSheet.create({
  sectionBar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
});
