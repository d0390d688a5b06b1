import '@expo/metro-runtime';
import './column.css';

import { createPayments } from '@solferd/mobile/src/api/payments';
import { createRealtime } from '@solferd/mobile/src/api/realtime';
import { createRoot } from '@solferd/mobile/src/Root';
import { registerRootComponent } from 'expo';

import { DatePicker } from './DatePicker';
import { openFiles } from './files';
import { notifications } from './notifications';
import { secrets } from './secrets';
import { sharing } from './sharing';

// The browser tests build the app once, and point each page at a server of its own.
const apiUrl = window.SOLFERD_API_URL ?? process.env.EXPO_PUBLIC_API_URL;

openFiles().then((files) =>
  registerRootComponent(
    createRoot({
      apiUrl,
      secrets,
      files,
      sharing,
      notifications,
      DatePicker,
      realtime: createRealtime(apiUrl),
      payments: createPayments(apiUrl),
    }),
  ),
);
