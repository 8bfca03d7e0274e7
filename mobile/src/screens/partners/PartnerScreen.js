import UserCog from 'lucide-react-native/icons/user-cog';
import { useTranslation } from 'react-i18next';
import { usePartnerContacts, usePartnerReview } from '@/api/partners';
import { PersonRow } from '@/components/PersonRow';
import { QueryList } from '@/components/query/QueryList';
import { DetailScreen } from '@/components/screen/DetailScreen';
import { QueryScreen } from '@/components/screen/QueryScreen';
import { Section } from '@/components/Section';
import { SettingsGroup, SettingsRow } from '@/components/SettingsRow';
import { PartnerCard } from './components/PartnerCard';
import { ReadableCounts } from './components/ReadableCounts';

function Review({ partner, navigation }) {
  const { t } = useTranslation('partners');
  const contacts = usePartnerContacts(partner.userId);
  return (
    <DetailScreen title={t('review.one')} scroll={false}>
      <QueryList
        query={contacts}
        items={contacts.items.filter(({ userId }) => userId !== partner.userId)}
        keyExtractor={(person) => person.userId}
        renderItem={({ item }) => <PersonRow person={item} />}
        header={
          <>
            <PartnerCard partner={partner} />
            <SettingsGroup>
              <SettingsRow
                icon={UserCog}
                label={t('review.change')}
                onPress={() => navigation.navigate('Member', { id: partner.userId })}
              />
            </SettingsGroup>
            <Section title={t('review.reads')}>
              <ReadableCounts readable={partner.readable} />
            </Section>
            <Section title={t('review.finds', { number: partner.knownPeople })} />
          </>
        }
      />
    </DetailScreen>
  );
}

export default function PartnerScreen({ route, navigation }) {
  const { t } = useTranslation('partners');
  return (
    <QueryScreen title={t('review.one')} query={usePartnerReview(route.params.id)}>
      {(partner) => <Review partner={partner} navigation={navigation} />}
    </QueryScreen>
  );
}
