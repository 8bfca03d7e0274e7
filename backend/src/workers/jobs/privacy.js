import { eraseAccounts } from '#services/privacy/erasure.js';

// Queued by each request; the schedule catches one whose tries ran out during an outage.
export default [{ name: 'erase-accounts', cron: '41 3 * * *', run: eraseAccounts }];
