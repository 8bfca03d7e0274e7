import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Download from 'lucide-react-native/icons/download';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useOpenAttachment } from '@/api/fileCopies';
import { useFileHolder } from '@/context/FileHolderContext';
import { IconButton } from '../IconButton';
import { FullScreenLayer } from '../overlay/FullScreenLayer';
import { Text } from '../Text';
import { AuthorizedImage } from './AuthorizedImage';

const ZOOM = 2.5;

/** The thumbnail shows at once, and the full picture covers it when it has arrived. */
function Picture({ file, zoomed }) {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const fit = Math.min(frame.width / (file.width ?? 1), frame.height / (file.height ?? 1));
  const scale = zoomed ? fit * ZOOM : fit;
  const size = {
    width: Math.max(frame.width, (file.width ?? 1) * scale),
    height: Math.max(frame.height, (file.height ?? 1) * scale),
  };
  return (
    <ScrollView onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <ScrollView horizontal>
        <View style={size}>
          <AuthorizedImage file={file} contentFit="contain" />
          {file.url && <AuthorizedImage full file={file} label={file.name} contentFit="contain" />}
        </View>
      </ScrollView>
    </ScrollView>
  );
}

/** `pictures` over the whole screen, from the one at `start`. Mount it to show it. */
export function ImageViewer({ pictures, start = 0, onClose }) {
  const { t } = useTranslation('files');
  const [index, setIndex] = useState(start);
  const [zoomed, setZoomed] = useState(false);
  const download = useOpenAttachment(useFileHolder());
  const file = pictures[index] ?? pictures[0];
  const step = (by) => setIndex((index + by + pictures.length) % pictures.length);

  const actions = (
    <>
      <IconButton
        icon={zoomed ? ZoomOut : ZoomIn}
        label={t(zoomed ? 'zoomOut' : 'zoomIn')}
        onPress={() => setZoomed(!zoomed)}
      />
      {file.url && <IconButton icon={Download} label={t('download')} onPress={() => download.mutate(file)} />}
    </>
  );
  const footer = pictures.length > 1 && (
    <View className="flex-row items-center justify-center gap-6">
      <IconButton icon={ChevronLeft} directional label={t('previous')} onPress={() => step(-1)} />
      <Text tone="muted">{t('position', { position: index + 1, total: pictures.length })}</Text>
      <IconButton icon={ChevronRight} directional label={t('next')} onPress={() => step(1)} />
    </View>
  );

  return (
    <FullScreenLayer wide title={file.name} actions={actions} footer={footer} onClose={onClose}>
      <Picture key={index} file={file} zoomed={zoomed} />
    </FullScreenLayer>
  );
}
