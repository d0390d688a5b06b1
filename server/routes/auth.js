import { codeEntry, guideSignIn, travellerSignIn } from '@solferd/rules/signIn.js';

import { endSession, showAccount } from '../controllers/sessions.js';
import { startGuideSignIn, startTravellerSignIn, verifyCode } from '../controllers/signIn.js';

export const authRoutes = [
  {
    method: 'post',
    path: '/auth/start',
    summary: "Sends a one-time code to a booking's e-mail address or phone",
    access: 'public',
    body: travellerSignIn,
    handle: startTravellerSignIn,
  },
  {
    method: 'post',
    path: '/auth/guide/start',
    summary: "Sends a one-time code to a guide's staff address",
    access: 'public',
    body: guideSignIn,
    handle: startGuideSignIn,
  },
  {
    method: 'post',
    path: '/auth/verify',
    summary: 'Trades a one-time code for a session token',
    access: 'public',
    body: codeEntry,
    handle: verifyCode,
  },
  {
    method: 'get',
    path: '/session',
    summary: 'Who is signed in',
    access: ['traveller', 'guide'],
    handle: showAccount,
  },
  {
    method: 'delete',
    path: '/session',
    summary: 'Signs out',
    access: ['traveller', 'guide'],
    handle: endSession,
  },
];
