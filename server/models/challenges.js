import sql from 'sql-template-tag';

export const findChallenge = (db, id, now) =>
  db.one(sql`
    select id, user_id, lock_key, code_hash from sign_in_challenges
    where id = ${id} and expires_at > ${now}`);

export const deleteChallenge = (db, id) =>
  db.run(sql`delete from sign_in_challenges where id = ${id}`);

export const deleteExpiredChallenges = (db, now) =>
  db.run(sql`delete from sign_in_challenges where expires_at <= ${now}`);
