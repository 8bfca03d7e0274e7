import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useImageSource } from '@/hooks/useImageSource';
import { keptUri } from '@/platform/files/kept';

function useKeptUri(key) {
  const [found, setFound] = useState();
  useEffect(() => {
    if (key) keptUri(key).then((uri) => setFound({ key, uri }));
  }, [key]);
  return key && found?.key === key ? found.uri : undefined;
}

/**
 * A picture from this server's `url`, or the thumbnail of a `file` (picked, kept or attached). Without a `style` it
 * fills its parent. Other props go to expo-image.
 */
export function AuthorizedImage({ file, url = file?.thumbnailUrl, label = '', style, ...props }) {
  const remote = useImageSource(url);
  const kept = useKeptUri(file?.keptKey);
  const source = url ? remote : (file?.uri ?? kept);
  if (!source) return null;
  return (
    <Image
      source={source}
      recyclingKey={url}
      alt={label}
      accessibilityLabel={label}
      cachePolicy={url ? 'memory-disk' : 'memory'}
      style={style ?? StyleSheet.absoluteFill}
      {...props}
    />
  );
}
