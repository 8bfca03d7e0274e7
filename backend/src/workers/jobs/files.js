import { deleteStoredFiles, sweepFiles } from '#services/files/removal.js';

export default [
  { name: 'sweep-files', cron: '41 * * * *', run: sweepFiles },
  { name: 'delete-stored-files', run: deleteStoredFiles },
];
