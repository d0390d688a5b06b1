import { sendGuidebook, showGuidebook } from '../controllers/guidebook/editions.js';

export const guidebookRoutes = [
  {
    method: 'get',
    path: '/guidebook',
    summary: "The version, size and contents of the destination guide, in the caller's language",
    access: ['traveller'],
    handle: showGuidebook,
  },
  {
    method: 'get',
    path: '/guidebook/zip',
    summary: 'The destination guide, as a zip of a manifest and pictures',
    access: ['traveller'],
    file: 'application/zip',
    handle: sendGuidebook,
  },
];
