import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shownFields } from '#domain/forms/fields.js';
import { useResponse } from '@/api/forms';
import { Card } from '@/components/Card';
import { AttachmentList } from '@/components/files/AttachmentList';
import { PersonRow } from '@/components/PersonRow';
import { QueryView } from '@/components/query/QueryView';
import { DetailScreen } from '@/components/screen/DetailScreen';
import { SettingsGroup } from '@/components/SettingsRow';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { formatDateTime, formatList } from '@/i18n/format';
import { answerText } from './components/answerText';

function Answer({ field, answer, language }) {
  const { t } = useTranslation('forms');
  return (
    <View className="gap-1 p-4">
      <Text variant="secondary" language={language} alignStart>
        {field.label}
      </Text>
      {answer?.url ? (
        <AttachmentList attachments={[answer]} />
      ) : (
        <Text selectable tone={answer === undefined ? 'muted' : 'ink'}>
          {answer === undefined ? t('responses.noAnswer') : answerText(t, field, answer)}
        </Text>
      )}
    </View>
  );
}

function Response({ form, answers, person, locations, submittedAt, filledAt }) {
  const { t } = useTranslation('forms');
  return (
    <>
      <Card>
        <PersonRow person={person} detail={formatList(locations)}>
          <StatusPill tone="accent" label={t('version', { version: form.version })} />
        </PersonRow>
        <View>
          {filledAt && (
            <Text variant="secondary">{t('responses.filledAt', { when: formatDateTime(filledAt) })}</Text>
          )}
          <Text variant="secondary">{t('responses.receivedAt', { when: formatDateTime(submittedAt) })}</Text>
        </View>
      </Card>
      <SettingsGroup>
        {shownFields(form.fields, ({ id }) => answers[id]).map((field) => (
          <Answer key={field.id} field={field} answer={answers[field.id]} language={form.shownLanguage} />
        ))}
      </SettingsGroup>
    </>
  );
}

/** One response, under the questions of the version that it was filled on. */
export default function FormResponseScreen({ route }) {
  const { t } = useTranslation('forms');
  const query = useResponse(route.params.id);
  return (
    <DetailScreen title={query.data?.form.title ?? t('responses.title')}>
      <QueryView query={query}>{(response) => <Response {...response} />}</QueryView>
    </DetailScreen>
  );
}
