-- Only name and avatar cross a link, so linked people count under their host's default language.
WITH old AS (
  DELETE FROM article_cohorts c
  WHERE org_id IN (SELECT org_id FROM memberships WHERE linked)
  RETURNING c.*)
INSERT INTO article_cohorts (org_id, article_id, location_id, language, user_ids)
SELECT old.org_id, old.article_id, old.location_id,
  CASE WHEN m.linked THEN o.default_language ELSE old.language END, array_agg(person.id)
FROM old JOIN organizations o ON o.id = old.org_id
  CROSS JOIN unnest(old.user_ids) AS person (id)
  LEFT JOIN memberships m ON m.org_id = old.org_id AND m.user_id = person.id
GROUP BY 1, 2, 3, 4;
