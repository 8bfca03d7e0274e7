import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useArticle, useArticlePeople } from '@/api/news';
import { Card } from '@/components/Card';
import { ExportButton } from '@/components/files/ExportButton';
import { FilterChips } from '@/components/FilterChips';
import { PersonRow } from '@/components/PersonRow';
import { QueryList } from '@/components/query/QueryList';
import { DetailScreen } from '@/components/screen/DetailScreen';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { formatDateTime, formatList, languageName } from '@/i18n/format';
import { RemindButton } from './components/RemindButton';

// The first of `states` is the one that can be reminded.
const READS = { states: ['unread', 'read'], title: 'people.readers', csv: 'reach' };
const ACKNOWLEDGEMENTS = {
  states: ['pending', 'acknowledged'],
  title: 'people.acknowledgements',
  csv: 'acknowledgements',
};

const keyOf = ({ person, revision }) => `${person.userId}/${revision}`;

function PersonCard({ row: { person, locations, at, acknowledgedAt, revision, language, superseded } }) {
  const { t } = useTranslation('news');
  const facts = acknowledgedAt
    ? [formatDateTime(acknowledgedAt), t('revision', { revision }), languageName(language)]
    : at && [formatDateTime(at)];
  return (
    <Card className="gap-2 py-3">
      <PersonRow person={person} detail={formatList(locations)}>
        {superseded && <StatusPill tone="warning" label={t('people.superseded')} />}
      </PersonRow>
      {facts && <Text variant="caption">{facts.join(' · ')}</Text>}
    </Card>
  );
}

export default function ArticlePeopleScreen({ route: { params } }) {
  const { t } = useTranslation('news');
  const { id } = params;
  const { states, title, csv } = READS.states.includes(params.state) ? READS : ACKNOWLEDGEMENTS;
  const [state, setState] = useState(states[0]);
  const article = useArticle(id).data;
  const people = useArticlePeople(id, state);
  const canRemind = state === states[0] && people.items.length > 0 && article?.status === 'published';

  return (
    <DetailScreen
      scroll={false}
      title={t(title)}
      subtitle={article?.title}
      actions={
        article && <ExportButton path={`/news/${id}/${csv}/export`} name={`${t(title)} - ${article.title}`} />
      }
      footer={canRemind && <RemindButton id={id} state={state} size="large" />}
    >
      <View className="px-4">
        <FilterChips
          label={t(title)}
          options={states.map((value) => ({ value, label: t(`people.${value}`) }))}
          value={state}
          onChange={setState}
        />
        {article?.canManage === false && (
          <Text variant="secondary" className="pb-2">
            {t('people.ownGroups')}
          </Text>
        )}
      </View>
      <QueryList
        dense
        query={people}
        keyExtractor={keyOf}
        renderItem={({ item }) => <PersonCard row={item} />}
        empty={{ icon: Users, message: t(state === states[0] ? 'people.nobodyLeft' : 'people.nobodyYet') }}
      />
    </DetailScreen>
  );
}
