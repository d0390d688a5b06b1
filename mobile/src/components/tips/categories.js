import { TIP_CATEGORIES } from '@solferd/rules/tips.js';

export const CATEGORY_LOOKS = {
  excursion: { icon: 'sail-boat', tone: 'good' },
  restaurant: { icon: 'silverware-fork-knife', tone: 'orange' },
  beach: { icon: 'beach', tone: 'navy' },
  general: { icon: 'lightbulb-on-outline', tone: 'warning' },
};

export const categoryOptions = (t) =>
  TIP_CATEGORIES.map((value) => ({ value, label: t(`tips.category.${value}`) }));
