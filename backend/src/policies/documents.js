import { isAdmin } from '#domain/roles.js';

/** The library is the admins': whoever added a document stops managing it with that role. */
export const managesDocuments = (actor) => isAdmin(actor.role);
