const MB = 1024 * 1024;

/** Limits that several features share. A feature's own limits stand beside its schemas. */
export const LIMITS = {
  name: 120,
  title: 200,
  email: 254,
  search: 100,
  clientId: 100,
  audienceGroups: 5000,
  audiencePeople: 5000,
  coOwners: 50,
  attachments: 20,
  translations: 50,
  fileBytes: 25 * MB,
  photoBytes: 10 * MB,
  requestBytes: 2 * MB,
  pageSize: 100,
};

export const DEFAULT_PAGE_SIZE = 20;
