import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { letModalsClose } from '../presenting';

// Each picker resolves to files of `{ uri, name, mime, sizeBytes }`, and to none if it is cancelled.

export const hasCamera = true;

async function photosFrom(launch, options) {
  await letModalsClose();
  const { assets = [], errorCode } = await launch({ mediaType: 'photo', ...options });
  if (errorCode) throw Object.assign(new Error('The photo picker failed'), { code: errorCode });
  return assets.map(({ uri, fileName, type, fileSize }) => ({
    uri,
    name: fileName ?? 'photo.jpg',
    mime: type ?? 'image/jpeg',
    sizeBytes: fileSize,
  }));
}

export const takePhoto = () => photosFrom(launchCamera, { presentationStyle: 'fullScreen' });

export const pickPhotos = (limit) => photosFrom(launchImageLibrary, { selectionLimit: limit });

export async function pickDocuments(limit) {
  await letModalsClose();
  const { assets } = await getDocumentAsync({ multiple: limit > 1 });
  return (assets ?? []).map(({ uri, name, mimeType, size }) => ({
    uri,
    name,
    mime: mimeType ?? 'application/octet-stream',
    sizeBytes: size ?? new File(uri).size,
  }));
}
