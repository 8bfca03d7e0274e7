import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { useDownload } from '@/api/files';
import { IconButton } from '../IconButton';

const SPINNER = { margin: 12 };

/** A header's button that saves the CSV file at `path` under `name`. */
export function ExportButton({ path, params, name }) {
  const { t } = useTranslation();
  const download = useDownload();
  if (download.isPending) return <ActivityIndicator aria-label={t('loading')} size={20} style={SPINNER} />;
  return (
    <IconButton
      icon={Download}
      label={t('exportCsv')}
      onPress={() => download.mutate({ path, params, name: `${name}.csv` })}
    />
  );
}
