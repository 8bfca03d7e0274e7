import { sql } from 'kysely';
import { json, rowsOf } from '../shared/sql.js';

export const listTexts = ({ db }, id) =>
  rowsOf(
    db,
    sql`select language, title, body, excerpt, source_revision, machine, version, image_urls
        from article_texts where article_id = ${id} order by language`,
  );

export const upsertTexts = ({ db, orgId }, id, texts) =>
  sql`insert into article_texts
        (org_id, article_id, language, title, body, excerpt, search_text, source_revision, machine, version, image_urls)
      select ${orgId}, ${id}, t.* from jsonb_to_recordset(${json(texts)}) t (language text, title text, body text,
        excerpt text, "searchText" text, "sourceRevision" integer, machine boolean, version integer, "imageUrls" text[])
      on conflict (article_id, language) do update set
        title = excluded.title, body = excluded.body, excerpt = excluded.excerpt, search_text = excluded.search_text,
        source_revision = excluded.source_revision, machine = excluded.machine, version = excluded.version,
        image_urls = excluded.image_urls`.execute(db);

export const deleteTexts = ({ db }, id, languages) =>
  sql`delete from article_texts where article_id = ${id} and language = any(${languages}::text[])`.execute(
    db,
  );
