import sql from 'sql-template-tag';

export const savePhone = (db, sessionId, { token, platform, topics, language }) =>
  db.run(sql`
    update sessions set push_token = ${token}, push_platform = ${platform},
      push_topics = ${topics}, language = ${language}
    where id = ${sessionId}`);

export const forgetPhone = (db, { session_id, token }) =>
  db.run(sql`
    update sessions set push_token = null, push_platform = null, push_topics = '{}'
    where id = ${session_id} and push_token = ${token}`);

/** The phones of a booking, or else of a destination's guides, that want `topic`. */
export function findPhones(db, { booking_id, destination_id }, topic) {
  const inAudience = booking_id
    ? sql`b.id = ${booking_id}`
    : sql`u.role = 'guide' and u.guide_destination_id = ${destination_id}`;
  return db.all(sql`
    select distinct on (s.push_token) s.id as session_id, s.push_token as token,
      s.push_platform as platform, s.language, coalesce(b.id, u.id) as account
    from sessions s
    join users u on u.id = s.user_id
    left join bookings b on b.user_id = u.id
    where ${inAudience} and u.active and ${topic} = any(s.push_topics)
    order by s.push_token, s.created_at desc`);
}
