import Download from 'lucide-react-native/icons/download';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useOpenAttachment } from '@/api/fileCopies';
import { useFileHolder } from '@/context/FileHolderContext';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { AuthorizedImage } from './AuthorizedImage';
import { FileRow, isPicture } from './FileRow';
import { ImageViewer } from './ImageViewer';

const MAX_TILES = 4;
const TILE_RATIO = 4 / 3;

const keyOf = (file) => file.url ?? file.keptKey ?? file.uri;

/** A single picture keeps its shape, within reason. Its place is known before it loads, so nothing jumps. */
const ratioOf = ({ width, height }) => (width ? Math.min(Math.max(width / height, 1), 2.4) : TILE_RATIO);

function PictureGrid({ pictures }) {
  const { t } = useTranslation('files');
  const [opened, setOpened] = useState(null);
  const tiles = pictures.slice(0, MAX_TILES);
  const hidden = pictures.length - tiles.length;
  const rows = [tiles.slice(0, 2), tiles.slice(2)].filter((row) => row.length);
  const ratio = (row) => (tiles.length === 1 ? ratioOf(tiles[0]) : (TILE_RATIO * 2) / row.length);
  return (
    <View className="w-full max-w-[560px] gap-1 overflow-hidden rounded-input">
      {rows.map((row) => (
        <View key={keyOf(row[0])} className="flex-row gap-1">
          {row.map((file) => (
            <Touchable
              key={keyOf(file)}
              label={t('view', { name: file.name })}
              onPress={() => setOpened(pictures.indexOf(file))}
              style={{ aspectRatio: ratio(row) }}
              className="flex-1 items-center justify-center bg-input"
            >
              <Icon icon={ImageIcon} />
              <AuthorizedImage file={file} contentFit={file.width ? 'cover' : 'contain'} />
              {hidden > 0 && file === tiles.at(-1) && (
                <View className="absolute inset-0 items-center justify-center bg-scrim">
                  <Text variant="strong">{t('common:andMore', { number: hidden })}</Text>
                </View>
              )}
            </Touchable>
          ))}
        </View>
      ))}
      {opened !== null && <ImageViewer pictures={pictures} start={opened} onClose={() => setOpened(null)} />}
    </View>
  );
}

function DownloadRow({ file }) {
  const { t } = useTranslation('files');
  const download = useOpenAttachment(useFileHolder());
  if (!file.url) return <FileRow file={file} />;
  return (
    <FileRow
      file={file}
      accessibilityHint={t('download')}
      disabled={download.isPending}
      onPress={() => download.mutate(file)}
    >
      <View className="px-2">
        {download.isPending ? <ActivityIndicator aria-hidden size={20} /> : <Icon icon={Download} />}
      </View>
    </FileRow>
  );
}

/** Pictures as a grid that opens over the whole screen, then other files as rows. Kept files show too. */
export function AttachmentList({ attachments }) {
  if (!attachments?.length) return null;
  const pictures = attachments.filter(isPicture);
  return (
    <View className="gap-2">
      {pictures.length > 0 && <PictureGrid pictures={pictures} />}
      {attachments.map((file) => !isPicture(file) && <DownloadRow key={keyOf(file)} file={file} />)}
    </View>
  );
}
