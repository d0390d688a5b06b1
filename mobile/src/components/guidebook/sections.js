import { SECTIONS } from '@solferd/rules/guidebook.js';

export const SECTION_LOOKS = {
  beaches: { icon: 'beach', tone: 'orange' },
  restaurants: { icon: 'silverware-fork-knife', tone: 'warning' },
  excursions: { icon: 'hiking', tone: 'good' },
  facts: { icon: 'information-outline', tone: 'navy' },
};

/** The sections that `hasEntries`, and Facts, which every destination has. */
export const sectionsWhere = (hasEntries) =>
  SECTIONS.filter((section) => section === 'facts' || hasEntries(section));
