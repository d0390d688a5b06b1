const EXPLORE = { name: 'explore', route: 'explore', icon: 'compass-outline' };
const TRIP = { name: 'trip', route: 'trip', icon: 'bag-suitcase-outline' };
const ASK = { name: 'ask', route: '(traveller)/ask', icon: 'chat-outline', showsUnread: true };
const INBOX = { name: 'inbox', route: '(staff)/inbox', icon: 'inbox-outline', showsUnread: true };
const TIPS = { name: 'review', route: '(staff)/review', icon: 'lightbulb-on-outline' };
const PROFILE = { name: 'profile', route: 'profile', icon: 'account-circle-outline' };

/** Each role's tabs. The first is its home. */
export const TABS = {
  visitor: [EXPLORE, TRIP, PROFILE],
  traveller: [TRIP, EXPLORE, ASK, PROFILE],
  guide: [INBOX, TIPS, PROFILE],
};
