import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { AuthorizedImage } from './AuthorizedImage';

const KB = 1024;

export const isPicture = (file) => Boolean(file.url ? file.thumbnailUrl : file.mime.startsWith('image/'));

export const formatSize = (t, bytes) =>
  bytes < KB * KB
    ? t('files:kilobytes', { size: Math.ceil(bytes / KB) })
    : t('files:megabytes', { size: Math.round((bytes / KB / KB) * 10) / 10 });

/** A file's preview, name and size. `detail` replaces the size, and `children` stand at the end. */
export function FileRow({ file, detail, children, ...press }) {
  const { t } = useTranslation();
  const Box = press.onPress ? Touchable : View;
  return (
    <Box className="flex-row items-center gap-3 rounded-input border border-line bg-card p-2" {...press}>
      {isPicture(file) ? (
        <View className="h-10 w-10 overflow-hidden rounded-xl bg-input">
          <AuthorizedImage file={file} />
        </View>
      ) : (
        <IconTile icon={FileText} />
      )}
      <View className="shrink grow gap-0.5">
        <Text numberOfLines={1} ellipsizeMode="middle">
          {file.name}
        </Text>
        {detail ?? <Text variant="secondary">{formatSize(t, file.sizeBytes)}</Text>}
      </View>
      {children}
    </Box>
  );
}
