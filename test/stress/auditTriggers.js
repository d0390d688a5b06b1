/**
 * Threads keep no history and completed jobs are deleted, so these triggers copy both into audit
 * tables. A copy commits or rolls back with the change itself, even if the process is killed.
 */
export const installAuditTriggers = (db) =>
  db.executeSql(`
    create table thread_history (like threads);
    create function audit_thread() returns trigger language plpgsql as $$ begin
      insert into thread_history select new.*;
      return null;
    end $$;
    create trigger audit after update on threads for each row
      when (old is distinct from new) execute function audit_thread();

    create table queued_mails (id uuid primary key, recipient text, subject text, text text);
    create function audit_mail_job() returns trigger language plpgsql as $$ begin
      insert into queued_mails
      values (new.id, new.data ->> 'to', new.data ->> 'subject', new.data ->> 'text')
      on conflict do nothing;
      return null;
    end $$;
    create trigger audit after insert on pgboss.job for each row
      when (new.name = 'mail') execute function audit_mail_job();`);
