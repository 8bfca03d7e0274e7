import Bot from 'lucide-react-native/icons/bot';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { canonicalLanguage } from '#domain/languages.js';
import { translationSchema } from '#domain/schemas/news.js';
import { useSaveTranslation } from '@/api/news';
import { ActionMenu } from '@/components/ActionMenu';
import { ReadersNotice } from '@/components/audience/ReadersNotice';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Field } from '@/components/fields/Field';
import { TextField } from '@/components/fields/TextField';
import { ComposerScreen } from '@/components/screen/ComposerScreen';
import { Text } from '@/components/Text';
import { useKeptValues } from '@/hooks/useKeptValues';
import { useSubmit } from '@/hooks/useSubmit';
import { languageName } from '@/i18n/format';
import { schemaResolver } from '@/i18n/validation';
import ArticleLanguagesScreen from './ArticleLanguagesScreen';
import { ArticleBody } from './components/ArticleBody';
import { ConflictSheet } from './components/ConflictSheet';
import { EditableArticle } from './components/EditableArticle';
import { MarkdownField, typingIn } from './components/MarkdownField';
import { useTranslationActions } from './hooks/useTranslationActions';

const valuesOf = ({ title = '', body = '', version = 0 } = {}, sourceRevision) => ({
  title,
  body,
  version,
  sourceRevision,
});

function Translator({ article, language }) {
  const { t } = useTranslation('news');
  // The original stays as it was opened: that is the revision that the translation is made from.
  const [source] = useState(article);
  const stored = article.translations[language];
  const form = useForm({
    defaultValues: valuesOf(stored, source.revision),
    resolver: schemaResolver(translationSchema),
  });
  useKeptValues(form, `article/${article.id}/${language}`);
  const saving = useSaveTranslation(article.id, language);
  const label = t(stored?.machine || stored?.outdated ? 'translations:confirm' : 'translation.save');
  const submitting = useSubmit(form, saving, { label, done: () => t('common:saved') });
  const actions = useTranslationActions(source, language, form);

  const isOvertaken = saving.error?.code === 'TRANSLATION_EDIT_CONFLICT';
  const failure = saving.error && !isOvertaken && <Banner tone="danger" message={saving.error.message} />;

  function resolveConflict({ keepOwn }) {
    if (keepOwn) form.setValue('version', stored?.version ?? 0);
    else form.reset(valuesOf(stored, source.revision));
    saving.reset();
  }

  return (
    <ComposerScreen
      wide
      title={languageName(language)}
      actions={<ActionMenu actions={actions} />}
      notice={failure}
      {...submitting}
    >
      <ReadersNotice audience={article.audience} />
      {stored?.outdated && (
        <Banner
          tone="warning"
          message={t('translation.outdated', { from: stored.sourceRevision, now: article.revision })}
        />
      )}
      {stored?.machine && <Banner tone="draft" icon={Bot} message={t('translations:unconfirmed')} />}
      <View className="gap-4 wide:flex-row wide:items-start wide:gap-6">
        <Field
          label={t('note.original', { language: languageName(source.language) })}
          className="wide:flex-1"
        >
          <Card>
            <Text variant="heading" language={source.language} selectable>
              {source.original.title}
            </Text>
            <ArticleBody body={source.original.body} language={source.language} images={source.images} />
          </Card>
        </Field>
        <View className="gap-2 wide:flex-1">
          <TextField
            wraps
            control={form.control}
            name="title"
            label={t('field.title')}
            style={typingIn(language)}
          />
          <MarkdownField
            control={form.control}
            name="body"
            label={t('field.body')}
            language={language}
            images={article.images}
          />
        </View>
      </View>
      {isOvertaken && (
        <ConflictSheet
          text={valuesOf(stored)}
          language={language}
          images={article.images}
          onResolve={resolveConflict}
          onClose={saving.reset}
        />
      )}
    </ComposerScreen>
  );
}

export default function ArticleTranslationScreen(props) {
  const { params } = props.route;
  const language = canonicalLanguage(params.language);
  if (!language) return <ArticleLanguagesScreen {...props} />;
  return (
    <EditableArticle id={params.id}>
      {(article) => <Translator key={language} article={article} language={language} />}
    </EditableArticle>
  );
}
