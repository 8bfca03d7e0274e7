import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { useDownload } from '@/api/files';
import { IconButton } from '../IconButton';

/** A header's button that saves the CSV file at `path` under `name`. */
export function ExportButton({ path, name }) {
  const { t } = useTranslation();
  const download = useDownload();
  return (
    <IconButton
      icon={Download}
      label={t('news:exportCsv')}
      disabled={download.isPending}
      onPress={() => download.mutate({ path, name: `${name}.csv` })}
    />
  );
}
