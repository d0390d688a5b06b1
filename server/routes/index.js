import { authRoutes } from './auth.js';
import { catalogueRoutes } from './catalogue.js';
import { chatRoutes } from './chat.js';
import { checkoutRoutes } from './checkout.js';
import { extrasRoutes } from './extras.js';
import { guidebookRoutes } from './guidebook.js';
import { healthRoutes } from './health.js';
import { listRoutes } from './lists.js';
import { addOpenApiRoute } from './openApi.js';
import { operatorRoutes } from './operator.js';
import { paymentRoutes } from './payments.js';
import { privacyRoutes } from './privacy.js';
import { pushRoutes } from './push.js';
import { tipRoutes } from './tips.js';
import { tripRoutes } from './trip.js';

/**
 * Every route, as data that Express, the OpenAPI document and the tests all read.
 *
 * - `method`, `path`, `summary`
 * - `access`: 'public', 'operator', or a list of roles ('traveller', 'guide', 'checkout')
 * - `params`, `query`, `headers`, `body`: zod schemas; `bodyLimit` where 32 kB is too little
 * - `describeBody()`: a fuller schema for the OpenAPI document, where `handle` checks the rest
 * - `handle(context, call)`: returns the response body (as a string if already serialised), or
 *   nothing for 204. `call` has the parsed parts, `session`, `language` and `address`
 * - `version(context, call)`: an ETag, which spares `handle` when the caller has it
 * - `file`: a media type, where `handle` gives `{ name, content }`
 */
export const routes = addOpenApiRoute([
  ...catalogueRoutes,
  ...tripRoutes,
  ...authRoutes,
  ...checkoutRoutes,
  ...paymentRoutes,
  ...chatRoutes,
  ...pushRoutes,
  ...listRoutes,
  ...guidebookRoutes,
  ...tipRoutes,
  ...extrasRoutes,
  ...privacyRoutes,
  ...operatorRoutes,
  ...healthRoutes,
]);
