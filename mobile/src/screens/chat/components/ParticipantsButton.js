import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { List } from '@/components/List';
import { PersonRow } from '@/components/PersonRow';
import { Sheet } from '@/components/Sheet';
import { useUser } from '@/hooks/useSession';

export function ParticipantsButton({ others }) {
  const { t } = useTranslation('chat');
  const user = useUser();
  const [open, setOpen] = useState(false);
  const people = [user, ...others.filter(({ present }) => present).map(({ person }) => person)];
  return (
    <>
      <IconButton icon={Users} label={t('participants')} onPress={() => setOpen(true)} />
      <Sheet tall visible={open} title={t('participants')} onClose={() => setOpen(false)}>
        <List
          data={people}
          renderItem={({ item }) => <PersonRow person={item} detail={item === user && t('you')} />}
        />
      </Sheet>
    </>
  );
}
