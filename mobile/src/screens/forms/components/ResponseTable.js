import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useResponses } from '@/api/forms';
import { Divider } from '@/components/Divider';
import { AuthorizedImage } from '@/components/files/AuthorizedImage';
import { PersonName } from '@/components/PersonName';
import { QueryList } from '@/components/query/QueryList';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatDateTime, formatList, formatNumber } from '@/i18n/format';
import { answerText } from './answerText';

// Every row draws all of its columns. The rest of a long form is in the response itself, and in the export.
const MAX_ANSWER_COLUMNS = 20;
const WIDTHS = { person: 144, version: 68, received: 132, answer: 168, shortAnswer: 104 };
const SHORT_TYPES = ['yesNo', 'number', 'date', 'photo', 'signature'];
const UNPADDED = { paddingBottom: 24 };

const kindOf = (field) => (SHORT_TYPES.includes(field.type) ? 'shortAnswer' : 'answer');

function Cell({ kind, children }) {
  return (
    <View style={{ width: WIDTHS[kind] }} className="grow justify-center px-2 py-2">
      {children}
    </View>
  );
}

function AnswerCell({ field, answer }) {
  const { t } = useTranslation();
  return (
    <Cell kind={kindOf(field)}>
      {answer?.url ? (
        <View className="h-10 w-14 overflow-hidden rounded-lg bg-input">
          <AuthorizedImage file={answer} label={field.label} />
        </View>
      ) : (
        <Text variant="secondary" tone="ink" numberOfLines={2}>
          {answer === undefined ? '' : answerText(t, field, answer)}
        </Text>
      )}
    </Cell>
  );
}

function Row({ response: { id, person, locations, formVersion, submittedAt, answers }, fields }) {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('FormResponse', { id })} className="min-h-14 flex-row px-2">
      <Cell kind="person">
        <PersonName person={person} />
        {locations.length > 0 && (
          <Text variant="caption" numberOfLines={1}>
            {formatList(locations)}
          </Text>
        )}
      </Cell>
      <Cell kind="version">
        <Text variant="secondary" tone="ink">
          {formatNumber(formVersion)}
        </Text>
      </Cell>
      {fields.map((field) => (
        <AnswerCell key={field.id} field={field} answer={answers[field.id]} />
      ))}
      <Cell kind="received">
        <Text variant="secondary">{formatDateTime(submittedAt)}</Text>
      </Cell>
    </Touchable>
  );
}

export function ResponseTable({ formId, selection, fields: allFields }) {
  const { t } = useTranslation('forms');
  const responses = useResponses(formId, selection);
  const [room, setRoom] = useState(0);
  const fields = allFields.slice(0, MAX_ANSWER_COLUMNS);
  const columnOf = (kind) => ({ kind, label: t(`responses.${kind}`) });
  // The time comes last, so that a phone shows answers without scrolling.
  const columns = [
    ...['person', 'version'].map(columnOf),
    ...fields.map((field) => ({ kind: kindOf(field), label: field.label })),
    columnOf('received'),
  ];
  const width = columns.reduce((sum, { kind }) => sum + WIDTHS[kind], 16);
  return (
    <>
      <ScrollView
        horizontal
        className="flex-1"
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
      >
        <View style={{ width: Math.max(width, room) }}>
          <View className="flex-row border-y border-line bg-card px-2">
            {columns.map(({ kind, label }, index) => (
              <Cell key={index} kind={kind}>
                <Text variant="caption" weight="semibold" numberOfLines={3}>
                  {label}
                </Text>
              </Cell>
            ))}
          </View>
          <QueryList
            query={responses}
            extraData={allFields}
            ItemSeparatorComponent={Divider}
            contentContainerStyle={UNPADDED}
            renderItem={({ item }) => <Row response={item} fields={fields} />}
          />
        </View>
      </ScrollView>
      {allFields.length > fields.length && (
        <Text variant="caption" className="px-4 py-2">
          {t('responses.moreFields')}
        </Text>
      )}
    </>
  );
}
