import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Unlink from 'lucide-react-native/icons/unlink';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndLink, useLink } from '@/api/partners';
import { GroupPeopleSheet } from '@/components/people/GroupPeopleSheet';
import { DetailScreen } from '@/components/screen/DetailScreen';
import { QueryScreen } from '@/components/screen/QueryScreen';
import { SettingsGroup, SettingsRow } from '@/components/SettingsRow';
import { confirm } from '@/utils/confirm';
import { LinkCard } from './components/LinkCard';
import { LinkPeople } from './components/LinkPeople';

function LinkDetail({ link, navigation }) {
  const { t } = useTranslation('partners');
  const end = useEndLink(link.id);
  const [choosing, setChoosing] = useState(false);
  const isHost = link.side === 'host';
  const group = { id: link.groupId, name: link.groupName, kind: isHost ? 'partner' : undefined };
  const ending = link.status === 'offered' ? 'withdraw' : 'end';

  async function endLink() {
    const question = {
      title: t(`${ending}.question`),
      message: t(`${ending}.effect`),
      confirmLabel: t(`${ending}.action`),
      destructive: true,
    };
    if (await confirm(question)) end.mutate();
  }

  const overview = (
    <>
      <LinkCard link={link} />
      {link.status !== 'ended' && (
        <SettingsGroup>
          <SettingsRow
            icon={UsersRound}
            label={t(`links.members.${link.side}`)}
            description={t(`links.membersHint.${link.side}`)}
            onPress={() => setChoosing(true)}
          />
          {isHost && (
            <SettingsRow
              icon={SlidersHorizontal}
              label={t('terms.title')}
              onPress={() => navigation.navigate('LinkTerms', { id: link.id })}
            />
          )}
          <SettingsRow
            destructive
            chevron={false}
            icon={Unlink}
            label={t(`${ending}.action`)}
            disabled={end.isPending}
            onPress={endLink}
          />
        </SettingsGroup>
      )}
    </>
  );
  const listsPeople = isHost && link.status === 'active';
  return (
    <DetailScreen title={link.groupName} scroll={!listsPeople}>
      {listsPeople ? <LinkPeople link={link} header={overview} /> : overview}
      {choosing && <GroupPeopleSheet group={group} onClose={() => setChoosing(false)} />}
    </DetailScreen>
  );
}

export default function LinkScreen({ route, navigation }) {
  const { t } = useTranslation('partners');
  return (
    <QueryScreen query={useLink(route.params.id)} title={t('links.title')}>
      {(link) => <LinkDetail link={link} navigation={navigation} />}
    </QueryScreen>
  );
}
