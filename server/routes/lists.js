import { listEdit } from '@solferd/rules/lists.js';

import { editList } from '../controllers/lists.js';

export const listRoutes = [
  {
    method: 'post',
    path: '/lists/edits',
    summary: 'Add, change or delete one item of the checklist or the packing list',
    access: ['traveller'],
    body: listEdit,
    handle: editList,
  },
];
