import { maintainDatabase, recoverJobs } from '#services/operations/upkeep.js';

export default [
  { name: 'recover-jobs', cron: '* * * * *', run: recoverJobs, options: { retryLimit: 0 } },
  {
    name: 'vacuum-changed-tables',
    cron: '* * * * *',
    run: (runtime) => maintainDatabase(runtime, { all: false }),
  },
  // A crash loses the counts of changes, and tables that never change still need freezing.
  {
    name: 'vacuum-all-tables',
    cron: '43 2 * * *',
    run: (runtime) => maintainDatabase(runtime, { all: true }),
  },
];
