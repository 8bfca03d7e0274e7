import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS } from '#domain/limits.js';
import { useStartConversation } from '@/api/chat';
import { ChipCloud } from '@/components/ChipCloud';
import { TextField } from '@/components/fields/TextField';
import { PeopleList } from '@/components/people/PeopleList';
import { usePeopleChips } from '@/components/people/usePeopleChips';
import { ComposerScreen } from '@/components/screen/ComposerScreen';
import { useFinish } from '@/hooks/useDiscardGuard';
import { useUser } from '@/hooks/useSession';
import { toggled } from '@/utils/toggled';

export default function NewChatScreen() {
  const { t } = useTranslation('chat');
  const user = useUser();
  const finish = useFinish();
  const start = useStartConversation();
  const [memberIds, setMemberIds] = useState([]);
  const [title, setTitle] = useState('');
  const toggle = (id) => setMemberIds(toggled(memberIds, id));
  const { chips, remember } = usePeopleChips(memberIds, toggle);
  const isGroup = memberIds.length > 1;

  const submit = {
    label: t(isGroup ? 'startGroup' : 'start'),
    disabled: memberIds.length === 0,
    busy: start.isPending,
    onPress: () =>
      start.mutate(
        { memberIds, title: isGroup ? title : null },
        { onSuccess: ({ id }) => finish('Conversation', { id }) },
      ),
  };
  // Beneath the list, so that a tick does not move the next row from under the finger.
  const chosen = (
    <>
      {chips.length > 0 && (
        <View className="-mx-4">
          <ChipCloud oneLine chips={chips} />
        </View>
      )}
      {isGroup && (
        <TextField label={t('groupName')} value={title} onChange={setTitle} maxLength={LIMITS.name} />
      )}
    </>
  );

  return (
    <ComposerScreen
      title={t('newChat')}
      scroll={false}
      dirty={isGroup && title}
      notice={chosen}
      submit={submit}
    >
      <PeopleList
        selectedIds={memberIds}
        excludeIds={[user.id]}
        onToggle={(person) => {
          remember(person);
          toggle(person.userId);
        }}
      />
    </ComposerScreen>
  );
}
