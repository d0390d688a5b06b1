import { deleteMyData } from '../controllers/privacy.js';

export const privacyRoutes = [
  {
    method: 'delete',
    path: '/my-data',
    summary: "Ends the booking's sessions, and erases what the accounts don't need",
    access: ['traveller'],
    handle: deleteMyData,
  },
];
