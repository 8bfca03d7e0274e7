/** Links a partner group of the host to a group of the guest, as their two admins would. */
export async function linkGroups(host, partnerGroup, guest, staffGroup, terms = {}) {
  const { code } = await host.admin.post('/links', { groupId: partnerGroup.id, ...terms });
  return guest.admin.post('/links/accept', { code, groupId: staffGroup.id });
}
