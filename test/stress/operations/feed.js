const MAX_PAGE_SIZE = 1000;

const getLastPosition = (feed) => feed.at(-1)?.position ?? 0;

/** Appends the next page to one reader's `feed`, and resolves to the page's length. */
async function readFeedPage(operator, feed, limit) {
  const after = getLastPosition(feed);
  const { items } = (await operator.get(`/operator/sales?after=${after}&limit=${limit}`)).body;
  // A concurrent operation may have appended to the same feed during the request.
  if (after === getLastPosition(feed)) feed.push(...items);
  return items.length;
}

export const readFeed = ({ fixtures, journal, random }) =>
  readFeedPage(fixtures.operator, random.pickone(journal.feeds), random.pickone([5, 200]));

export async function readFeedToEnd(operator, feed) {
  let pageLength;
  do {
    pageLength = await readFeedPage(operator, feed, MAX_PAGE_SIZE);
  } while (pageLength > 0);
}
