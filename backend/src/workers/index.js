import { collectFolder } from '#core/modules.js';

export const loadJobs = () => collectFolder(new URL('jobs/', import.meta.url));
