export const DAY_IN_MINUTES = 24 * 60;

/** Signs in to a new booking, made with `options`, and answers it. */
export async function signedIn({ app, server }, options) {
  const booking = await server.makeBooking(options);
  await app.signIn(booking);
  return booking;
}

/** Opens the My Trip card whose title has this text key. */
export const openTile = (app, key) => app.button(new RegExp(`^${app.t(key)}`)).click();

export const shows = (app, key, values) => app.text(app.t(key, values)).first().waitFor();

/** Leaves the API calls that match `path`, a glob, unanswered. */
export const stall = ({ app, server }, path) => app.page.route(server.url + path, () => {});

/** Makes the API calls that match `path`, a glob, fail on the server's side. */
export const breakDown = ({ app, server }, path) =>
  app.page.route(server.url + path, (route) =>
    route.fulfill({ status: 500, json: { error: { code: 'server_error', message: 'Broken' } } }),
  );
