export const CATEGORY_LOOKS = {
  excursion: { icon: 'hiking', tone: 'good' },
  restaurant: { icon: 'silverware-fork-knife', tone: 'orange' },
  beach: { icon: 'beach', tone: 'navy' },
  general: { icon: 'lightbulb-on-outline', tone: 'warning' },
};
