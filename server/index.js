import dotenv from 'dotenv';

import { createCardGateway } from './gateways/cards.js';
import { createForecastGateway } from './gateways/forecasts.js';
import { createMailGateway } from './gateways/mail.js';
import { createPictureGateway } from './gateways/pictures.js';
import { createPushGateway } from './gateways/push.js';
import { createSmsGateway } from './gateways/sms.js';
import { startServer, stopOnSignal } from './server.js';
import { GATEWAY_SETTINGS, readSettings, SettingsError } from './settings.js';

dotenv.config({ quiet: true });

try {
  const settings = readSettings(process.env, GATEWAY_SETTINGS);
  const server = await startServer({
    settings,
    clock: { now: () => new Date() },
    mail: createMailGateway(settings),
    sms: createSmsGateway(settings),
    cards: createCardGateway(settings),
    pictures: createPictureGateway(),
    forecasts: settings.FORECAST_URL && createForecastGateway(settings),
    push: settings.PUSH_URL && createPushGateway(settings),
  });
  stopOnSignal(server);
  server.context.log.info({ url: server.url }, 'listening');
} catch (error) {
  console.error('Solferd cannot start.', error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
