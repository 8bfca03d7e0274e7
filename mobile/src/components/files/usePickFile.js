import i18next from 'i18next';
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';
import { megabytes } from '#domain/files.js';
import { LIMITS } from '#domain/limits.js';
import { showFailure } from '@/api/failures';
import { compressPhoto } from '@/platform/files/compress';
import { hasCamera, pickDocuments, pickPhotos, takePhoto } from '@/platform/files/pickers';
import { showToast } from '@/utils/toast';

const NEEDS_CONVERTING = /^image\/(hei[cf]|tiff)/;
const PICKER_PROBLEMS = { permission: 'noPermission', camera_unavailable: 'noCamera' };

const refuse = (key, values) =>
  void showToast({ message: i18next.t(`files:${key}`, values), tone: 'danger' });

/** The file as it can be sent, or nothing once the person has been told why not. */
async function prepare(picked, asPhoto, maxBytes) {
  const { name } = picked;
  if (picked.sizeBytes === 0) return refuse('empty');
  const file =
    asPhoto || NEEDS_CONVERTING.test(picked.mime) ? await compressPhoto(picked).catch(() => null) : picked;
  if (!file) return refuse('unreadablePicture');
  const limit = asPhoto ? LIMITS.photoBytes : maxBytes;
  return file.sizeBytes > limit ? refuse('tooLarge', { name, megabytes: megabytes(limit) }) : file;
}

/**
 * The ways to pick a file, each as a Button's or a menu action's props: `camera` (false at a desk), `photos` and
 * `documents`. `onPicked` gets at most `limit` files of `{ uri, name, mime, sizeBytes }`, all within the size limits.
 */
export function usePickFile({ onPicked, limit = 1, maxBytes = LIMITS.fileBytes }) {
  const { t } = useTranslation('files');

  const pickWith = (picker, asPhoto) => async () => {
    try {
      const picked = await picker(limit);
      if (picked.length > limit) refuse('tooMany', { max: limit });
      const files = [];
      // One at a time: each photo is a full bitmap in memory while it is compressed.
      for (const file of picked.slice(0, limit)) files.push(await prepare(file, asPhoto, maxBytes));
      if (files.some(Boolean)) await onPicked(files.filter(Boolean));
    } catch (error) {
      if (error.code in PICKER_PROBLEMS) refuse(PICKER_PROBLEMS[error.code]);
      else showFailure(error);
    }
  };

  return {
    camera: hasCamera && { label: t('camera'), icon: Camera, onPress: pickWith(takePhoto, true) },
    photos: { label: t('photos'), icon: ImageIcon, onPress: pickWith(pickPhotos, true) },
    documents: { label: t('documents'), icon: Paperclip, onPress: pickWith(pickDocuments, false) },
  };
}
