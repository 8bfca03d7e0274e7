import Globe from 'lucide-react-native/icons/globe';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePeopleById } from '@/api/members';
import { personName } from '@/i18n/people';
import { MOST_CHIPS } from '../ChipCloud';

/** Chips for chosen people. Names come from `known`, from `remember(person)`, or else from the server. */
export function usePeopleChips(userIds, onRemove, known = []) {
  const { t } = useTranslation('audience');
  const [met, setMet] = useState([]);
  const people = new Map([...known, ...met].map((person) => [person.userId ?? person.id, person]));
  const lookup = usePeopleById(userIds.slice(0, MOST_CHIPS).filter((id) => !people.has(id)));
  for (const person of lookup.data?.items ?? []) people.set(person.userId, person);

  const chips = userIds.map((id) => {
    const person = people.get(id);
    const isPending = !person && (!lookup.isSuccess || lookup.isPlaceholderData);
    return {
      id,
      label: isPending ? t('onePerson') : personName(person),
      icon: person?.external ? Globe : User,
      tone: person?.external ? 'warning' : 'accent',
      onRemove: () => onRemove(id),
    };
  });
  return { chips, remember: (person) => setMet((before) => [...before, person]) };
}
