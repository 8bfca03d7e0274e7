import Folder from 'lucide-react-native/icons/folder';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFolders } from '@/api/documents';
import { ChipCloud } from '@/components/ChipCloud';
import { formField } from '@/components/fields/formField';
import { TextField } from '@/components/fields/TextField';
import { foldText } from '#domain/text.js';

/** A new folder's name, or one of the existing folders that match what is typed. */
export const FolderField = formField(function FolderField(props) {
  const { t } = useTranslation('documents');
  const { value, onChange } = props;
  const chips = useFolders()
    .items.filter(({ name }) => name !== value && foldText(name).includes(foldText(value)))
    .map(({ name }) => ({
      id: name,
      label: name,
      icon: Folder,
      tone: 'muted',
      onPress: () => onChange(name),
    }));
  return (
    <View className="gap-1">
      <TextField label={t('folder')} hint={t('folderHint')} icon={Folder} {...props} />
      <ChipCloud chips={chips} />
    </View>
  );
});
