import { sectionsWhere } from '@solferd/rules/guidebook.js';

import { useTrip } from '../../hooks/usePocket';
import { useWords } from '../../hooks/useWords';
import { Card } from '../Card';
import { LinkRow } from '../LinkRow';
import { Loaded } from '../Loaded';
import { Section } from '../Section';
import { Skeleton } from '../Skeleton';
import { Cover } from './Cover';

const SECTION_LOOKS = {
  beaches: { icon: 'beach', tone: 'orange' },
  restaurants: { icon: 'silverware-fork-knife', tone: 'warning' },
  excursions: { icon: 'hiking', tone: 'good' },
  facts: { icon: 'information-outline', tone: 'navy' },
};

/** What the guidebook holds, for someone who hasn't downloaded it. */
export function GuidebookOffer({ query }) {
  const { t } = useWords();
  const { destination } = useTrip();
  return (
    <Loaded query={query} skeleton={<Skeleton cards={1} lines={5} picture={180} />}>
      {({ sections }) => (
        <>
          <Cover
            title={destination.guide_page_title}
            country={destination.country}
            photoUrl={destination.photo_url}
          />
          <Card>
            <Section overline={t('guidebook.contents')} title={t('guidebook.pitch')}>
              {sectionsWhere((section) => sections[section]).map((section) => (
                <LinkRow
                  key={section}
                  {...SECTION_LOOKS[section]}
                  title={t(`guidebook.section.${section}`)}
                  detail={t(`guidebook.holds.${section}`, { count: sections[section] })}
                />
              ))}
            </Section>
          </Card>
        </>
      )}
    </Loaded>
  );
}
