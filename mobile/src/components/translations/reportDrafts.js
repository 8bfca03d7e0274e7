import i18next from 'i18next';
import { languageName } from '@/i18n/format';
import { showToast } from '@/utils/toast';

/** Tells which languages the engine has `drafted`, and which are `unsupported`. */
export function reportDrafts({ drafted, unsupported }) {
  const t = i18next.getFixedT(null, 'translations');
  const lines = Object.entries({ drafted, unsupported })
    .filter(([, tags]) => tags.length)
    .map(([key, tags]) => t(key, { languages: tags.map(languageName) }));
  showToast({
    tone: drafted.length ? 'success' : 'warning',
    message: lines.join(' ') || t('nothingToDraft'),
  });
}
