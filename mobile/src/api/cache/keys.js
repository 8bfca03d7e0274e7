/**
 * Every query's key. `kind` is the name under which the server announces changes.
 * With an `id`, only a change to that item refetches the query; without, any change of its kind does.
 */
export const queryKeyOf = (userId, orgId, { kind, id, path, params }) => [
  userId,
  orgId ?? null,
  kind,
  id ?? null,
  path,
  params ?? {},
];

export const partsOf = ([userId, orgId, kind, id, path, params]) => ({
  userId,
  orgId,
  kind,
  id,
  path,
  params,
});
