export const EMPTY_AUDIENCE = Object.freeze({ allOrg: false, groupIds: [], userIds: [] });

export const isEmptyAudience = (audience) =>
  !audience || (!audience.allOrg && !audience.groupIds?.length && !audience.userIds?.length);

/** An audience as principals: the ids of the organization, groups and people that it names. */
export const audiencePrincipals = (orgId, { allOrg, groupIds, userIds }) => [
  ...(allOrg ? [orgId] : []),
  ...groupIds,
  ...userIds,
];
