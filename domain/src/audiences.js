export const EMPTY_AUDIENCE = Object.freeze({ allOrg: false, groupIds: [], userIds: [] });

export const isEmptyAudience = (audience) =>
  !audience || (!audience.allOrg && !audience.groupIds?.length && !audience.userIds?.length);

/** An audience as principals: the ids of the organization, groups and people that it names. */
export const audiencePrincipals = (orgId, { allOrg, groupIds, userIds }) => [
  ...(allOrg ? [orgId] : []),
  ...groupIds,
  ...userIds,
];

export const audienceOf = (userIds) => ({ ...EMPTY_AUDIENCE, userIds });

/** What `after` names and `before` did not. */
export function addedTo(before, after) {
  const added = (list) => {
    const known = new Set(before[list]);
    return after[list].filter((id) => !known.has(id));
  };
  return {
    allOrg: after.allOrg && !before.allOrg,
    groupIds: added('groupIds'),
    userIds: added('userIds'),
  };
}
