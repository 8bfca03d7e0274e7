import { useNavigation } from '@react-navigation/native';
import Folder from 'lucide-react-native/icons/folder';
import { useTranslation } from 'react-i18next';
import { SettingsGroup, SettingsRow } from '@/components/SettingsRow';

export function FolderList({ folders }) {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  return (
    <SettingsGroup>
      {folders.items.map(({ name, count }) => (
        <SettingsRow
          key={name}
          icon={Folder}
          label={name}
          description={t('count', { count })}
          onPress={() => navigation.navigate('DocumentFolder', { folder: name })}
        />
      ))}
      {folders.hasNextPage && (
        <SettingsRow label={t('moreFolders')} chevron={false} onPress={folders.loadMore} />
      )}
    </SettingsGroup>
  );
}
