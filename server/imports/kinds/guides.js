import { LANGUAGES } from '@solferd/rules/languages.js';
import { MAX_NAME_LENGTH } from '@solferd/rules/limits.js';

import { saveGuides } from '../../controllers/staff.js';
import * as column from '../columns.js';

export const guideKinds = {
  guides: {
    table: 'users',
    columns: {
      ref: column.ref,
      name: column.text(MAX_NAME_LENGTH),
      email: column.email,
      destination: column.reference('destinations', 'guide_destination_id'),
      language: column.optional(column.oneOf(...LANGUAGES), 'nb'),
      active: column.keepIfOmitted(column.flag),
    },
    save: saveGuides,
  },
};
