import { sendFile } from './files';
import { useOrgMutation } from './resource';

export const ROWS_SHOWN = 200;

/** `mutate({ file, dryRun, encoding, newGroupKind })`. The screen shows a refusal itself. */
export const useStaffImport = () =>
  useOrgMutation({
    quiet: true,
    request: (api, { file, ...options }) =>
      sendFile(api, { path: '/members/import', params: { ...options, maxRows: ROWS_SHOWN } }, file),
    refresh: ['member', 'group'],
  });
