/** Socket rooms. A socket is in the first two kinds for each of its user's organizations. */
export const rooms = {
  principal: (orgId, principalId) => `${orgId}:${principalId}`,
  partners: (orgId) => `${orgId}:partners`,
  /** Only the sockets on which this organization is the active one. Events with content go here. */
  member: (orgId, userId) => `${orgId}:active:${userId}`,
  user: (userId) => `user:${userId}`,
};
