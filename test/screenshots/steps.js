export const DAY_IN_MINUTES = 24 * 60;

const SERVER_ERROR = { status: 500, json: { error: { code: 'server_error', message: 'Broken' } } };

/** Signs in to a new booking that is created with `options`, and returns it. */
export async function signInToNewBooking({ app, server }, options) {
  const booking = await server.makeBooking(options);
  await app.signIn(booking);
  return booking;
}

/** Presses the button, such as a My Trip card, whose name starts with the text of `key`. */
export const openTile = (app, key) => app.button(new RegExp(`^${app.t(key)}`)).click();

export const pressButton = (app, key, values) => app.button(app.t(key, values)).first().click();

export const selectTab = (app, key) => app.tab(app.t(key)).click();

export const waitForText = (app, key, values) => app.text(app.t(key, values)).first().waitFor();

/** Makes the API calls that match the glob `apiPath` fail with status 500. */
export const failRequests = ({ app, server }, apiPath) =>
  app.page.route(server.url + apiPath, (route) => route.fulfill(SERVER_ERROR));

/**
 * Returns the scenes `<name>-loading`, in which `openScreen(stage)` runs while the API calls that
 * match the glob `apiPath` are pending, and `<name>-error`, in which those calls have failed.
 */
export function createLoadingScenes(name, apiPath, openScreen) {
  let failPendingRequests;

  return {
    async [`${name}-loading`](stage) {
      const { app, server } = stage;
      const failureSignal = new Promise((resolve) => (failPendingRequests = resolve));
      await app.page.route(server.url + apiPath, async (route) => {
        await failureSignal;
        await route.fulfill(SERVER_ERROR);
      });
      await openScreen(stage);
      await app.role('progressbar', app.t('common.loading')).waitFor();
    },

    async [`${name}-error`]({ app }) {
      failPendingRequests();
      await waitForText(app, 'common.notLoaded');
    },
  };
}

/** Leaves an error scene through its Retry button. */
export async function retryLoading(app) {
  await app.page.unrouteAll();
  await pressButton(app, 'common.retry');
}

export const createOfflineScene =
  (bannerKey) =>
  async ({ app }) => {
    await app.goOffline();
    await waitForText(app, bannerKey);
  };

/** Leaves an offline scene. */
export async function reconnect(app, bannerKey) {
  await app.goOnline();
  await app.text(app.t(bannerKey)).waitFor({ state: 'hidden' });
}

/** Returns a scene that opens `path` as a link, and waits for the text of `key`. */
export const createLinkScene =
  (path, key) =>
  async ({ app }) => {
    await app.open(path);
    await waitForText(app, key);
  };
