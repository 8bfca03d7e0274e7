export const ROLES = ['member', 'manager', 'admin', 'partner'];
export const GROUP_KINDS = ['team', 'location', 'region', 'partner'];
export const SECTORS = ['retail', 'hospitality', 'healthcare', 'other'];

export const isStaff = (role) => role === 'member' || isManager(role);
export const isManager = (role) => role === 'manager' || role === 'admin';
export const isAdmin = (role) => role === 'admin';
export const isPartner = (role) => role === 'partner';
