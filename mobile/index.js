import { registerRootComponent } from 'expo';

import { createPayments } from './src/api/payments';
import { createRealtime } from './src/api/realtime';
import { API_URL, HAS_MAPS_KEY } from './src/config/build';
import { DatePicker } from './src/device/DatePicker';
import { files } from './src/device/files';
import { MapView } from './src/device/MapView';
import { notifications } from './src/device/notifications';
import { secrets } from './src/device/secrets';
import { sharing } from './src/device/sharing';
import { createRoot } from './src/Root';

registerRootComponent(
  createRoot({
    apiUrl: API_URL,
    secrets,
    files,
    sharing,
    notifications,
    // Google's map crashes the app where the build has no key.
    MapView: HAS_MAPS_KEY ? MapView : undefined,
    DatePicker,
    realtime: createRealtime(API_URL),
    payments: createPayments(API_URL),
  }),
);
