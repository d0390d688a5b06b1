import { runExpo } from './expo.js';
import { requireFreePort } from './terminal.js';

const { APP_PORT = '8081' } = process.env;

await requireFreePort('APP_PORT', APP_PORT, 'localhost');
const { server } = await import('./server.js');

const app = runExpo(['start', '--web', '--localhost', '--port', APP_PORT], {
  EXPO_PUBLIC_API_URL: server.url,
});
process.on('exit', () => app.kill());
app.on('exit', (code) => code && process.exit(code));

console.log(
  `App: http://localhost:${APP_PORT} (the first load builds it, which takes a minute or two)`,
);
