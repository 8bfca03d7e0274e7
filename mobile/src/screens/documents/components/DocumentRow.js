import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { formatSize } from '@/components/files/FileRow';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { formatDate, formatName } from '@/i18n/format';

export function DocumentRow({ document: { id, title, folder, file, updatedAt }, showsFolder }) {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const facts = [showsFolder && folder, formatDate(updatedAt), formatSize(t, file.sizeBytes)];
  return (
    <Card className="flex-row items-center" onPress={() => navigation.navigate('Document', { id })}>
      <IconTile icon={FileText} />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="secondary">{facts.filter(Boolean).map(formatName).join(' · ')}</Text>
      </View>
    </Card>
  );
}
