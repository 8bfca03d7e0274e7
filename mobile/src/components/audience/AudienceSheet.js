import Building2 from 'lucide-react-native/icons/building-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../Button';
import { ChipCloud } from '../ChipCloud';
import { FilterChips } from '../FilterChips';
import { Icon } from '../Icon';
import { OptionRow } from '../OptionRow';
import { PeopleList } from '../people/PeopleList';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { ExternalNotice } from './ExternalNotice';
import { GroupOptions } from './GroupOptions';
import { reachText } from './reachText';
import { SavedAudiences } from './SavedAudiences';

function Groups({ choice }) {
  const { t } = useTranslation('audience');
  const { audience, groups } = choice;

  function noteOn(group) {
    const above = groups.tree.ancestorsOf(group).find(({ id }) => audience.groupIds.includes(id));
    const name = audience.allOrg && group.kind !== 'partner' ? t('everyone') : above?.name;
    return name && t('includedIn', { name });
  }

  const everyone = choice.mayAddressEveryone && (
    <OptionRow
      multiple
      label={t('everyone')}
      description={t('everyoneHint')}
      leading={<Icon icon={Building2} />}
      selected={audience.allOrg}
      onPress={choice.toggleEveryone}
    />
  );
  return (
    <GroupOptions
      {...groups}
      selectedIds={audience.groupIds}
      onToggle={(group) => choice.toggleGroup(group.id)}
      noteOn={noteOn}
      header={everyone}
    />
  );
}

const People = ({ choice }) => (
  <PeopleList selectedIds={choice.audience.userIds} onToggle={choice.togglePerson} />
);

const PAGES = { groups: Groups, people: People, saved: SavedAudiences };

export function AudienceSheet({ title, choice, onClose }) {
  const { t } = useTranslation('audience');
  const [page, setPage] = useState('groups');
  const Page = PAGES[page];
  const { reach } = choice;
  const footer = (
    <>
      <ExternalNotice reach={reach} />
      <Button
        size="large"
        label={reach ? `${t('common:done')} · ${reachText(reach)}` : t('common:done')}
        onPress={onClose}
      />
    </>
  );
  return (
    <Sheet visible tall title={title} onClose={onClose} footer={footer}>
      {choice.isEmpty ? (
        <View className="min-h-touch justify-center px-4">
          <Text variant="secondary">{t('nothingChosen')}</Text>
        </View>
      ) : (
        <ChipCloud oneLine chips={choice.chips} />
      )}
      {choice.isManager && (
        <View className="px-4 pb-2">
          <FilterChips
            options={Object.keys(PAGES).map((value) => ({ value, label: t(`pages.${value}`) }))}
            value={page}
            onChange={setPage}
          />
        </View>
      )}
      <Page choice={choice} />
    </Sheet>
  );
}
