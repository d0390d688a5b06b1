/** What each role can be alerted to, and can switch off. */
export const ALERT_TOPICS = { traveller: ['travel', 'replies'], guide: ['questions'] };
