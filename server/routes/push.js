import { text } from '@solferd/rules/fields.js';
import { ALERT_TOPICS } from '@solferd/rules/topics.js';
import { z } from 'zod';

import { registerPhone } from '../controllers/push.js';

const TOPICS = Object.values(ALERT_TOPICS).flat();

export const pushRoutes = [
  {
    method: 'put',
    path: '/session/push',
    summary: "Sets this phone's push token, its language, and what it is alerted to",
    access: ['traveller', 'guide'],
    body: z.object({
      token: text(4096),
      platform: z.enum(['ios', 'android']),
      topics: z.array(z.enum(TOPICS)).max(TOPICS.length),
    }),
    handle: registerPhone,
  },
];
