import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

// Each picker resolves to files of `{ uri, name, mime, sizeBytes }`, and to none if it is cancelled.

export const hasCamera = true;

function photosOf({ assets = [], errorCode }) {
  if (errorCode) throw Object.assign(new Error('The photo picker failed'), { code: errorCode });
  return assets.map(({ uri, fileName, type, fileSize }) => ({
    uri,
    name: fileName ?? 'photo.jpg',
    mime: type ?? 'image/jpeg',
    sizeBytes: fileSize,
  }));
}

export const takePhoto = async () => photosOf(await launchCamera({ mediaType: 'photo' }));

export const pickPhotos = async (limit) =>
  photosOf(await launchImageLibrary({ mediaType: 'photo', selectionLimit: limit }));

export async function pickDocuments(limit) {
  const { assets } = await getDocumentAsync({ multiple: limit > 1 });
  return (assets ?? []).map(({ uri, name, mimeType, size }) => ({
    uri,
    name,
    mime: mimeType ?? 'application/octet-stream',
    sizeBytes: size ?? new File(uri).size,
  }));
}
