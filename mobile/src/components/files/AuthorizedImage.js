import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useFileCopy } from '@/api/fileCopies';
import { useFileHolder } from '@/context/FileHolderContext';
import { useImageSource } from '@/hooks/useImageSource';
import { keptUri } from '@/platform/files/kept';

function useKeptUri(key) {
  const [found, setFound] = useState();
  useEffect(() => {
    if (key) keptUri(key).then((uri) => setFound({ key, uri }));
  }, [key]);
  return key && found?.key === key ? found.uri : undefined;
}

function Picture({ source, label = '', style, ...props }) {
  if (!source) return null;
  return (
    <Image
      source={source}
      alt={label}
      accessibilityLabel={label}
      cachePolicy="memory"
      style={style ?? StyleSheet.absoluteFill}
      {...props}
    />
  );
}

function UnsentPicture({ file, ...props }) {
  const kept = useKeptUri(file?.keptKey);
  return <Picture source={file?.uri ?? kept} {...props} />;
}

function ServerPicture({ url, ...props }) {
  return <Picture source={useImageSource(url)} recyclingKey={url} cachePolicy="memory-disk" {...props} />;
}

function CopiedPicture({ holder, file, url, ...props }) {
  const { data: copy, isFetched } = useFileCopy(holder, file, { thumbnail: url !== file.url });
  // A device without room for a copy still shows the picture.
  if (isFetched && !copy) return <ServerPicture url={url} {...props} />;
  return <Picture source={copy?.uri} recyclingKey={url} {...props} />;
}

/**
 * A picture from this server's `url`, or a `file` (picked, kept or attached): its thumbnail, unless `full` is set.
 * Without a `style` it fills its parent. Other props go to expo-image.
 */
export function AuthorizedImage({ file, full, url = full ? file.url : file?.thumbnailUrl, ...props }) {
  const holder = useFileHolder();
  if (!url) return <UnsentPicture file={file} {...props} />;
  if (holder && file) return <CopiedPicture holder={holder} file={file} url={url} {...props} />;
  return <ServerPicture url={url} {...props} />;
}
