import { recordCopy } from '../copies/records';

const PATHS = { task: '/tasks', article: '/news' };

/** Points the input at the copies that the earlier steps made. A picture's address also stands in an article's text. */
function withOwnParts(input, steps, results) {
  let json = JSON.stringify(input);
  let formId;
  results.forEach((result, index) => {
    if (steps[index].type === 'copyForm') formId = result;
    else json = json.replaceAll(steps[index].file.url, result.url);
  });
  return { ...JSON.parse(json), formId };
}

/** `{ type: 'copyItem', kind, input, audience }`, after the steps that copy its files and form. */
export async function run({ kind, input, audience }, { api, entry, results }) {
  const missedItsTime = input.status === 'scheduled' && Date.parse(input.publishAt) <= Date.now();
  const { id } = await api.create(PATHS[kind], {
    ...withOwnParts(input, entry.steps, results),
    ...(missedItsTime && { status: 'published', publishAt: null }),
    audience,
  });
  await recordCopy(entry.userId, { originalId: entry.originalId, kind, orgId: entry.orgId, id });
}
