import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { memberChangesSchema } from '#domain/schemas/members.js';
import { useChangeMember, useMember } from '@/api/members';
import { Banner } from '@/components/Banner';
import { ComposerScreen } from '@/components/screen/ComposerScreen';
import { DetailScreen } from '@/components/screen/DetailScreen';
import { QueryScreen } from '@/components/screen/QueryScreen';
import { useSubmit } from '@/hooks/useSubmit';
import { schemaResolver } from '@/i18n/validation';
import { AccessFields } from './components/AccessFields';
import { MemberCard } from './components/MemberCard';
import { StandingActions } from './components/StandingActions';

function MemberForm({ member }) {
  const { t } = useTranslation('admin');
  const form = useForm({
    resolver: schemaResolver(memberChangesSchema),
    values: {
      role: member.role,
      groupIds: member.groupIds,
      accessEndsAt: member.status === 'active' ? member.accessEndsAt : null,
    },
    resetOptions: { keepDirtyValues: true },
  });
  const saving = useSubmit(form, useChangeMember(member.userId), {
    label: t('common:save'),
    done: () => t('common:saved'),
  });
  return (
    <ComposerScreen title={t('member.title')} {...saving}>
      <MemberCard member={member} />
      <AccessFields form={form} />
      <StandingActions member={member} />
    </ComposerScreen>
  );
}

function LinkedMember({ member }) {
  const { t } = useTranslation('admin');
  return (
    <DetailScreen title={t('member.title')}>
      <MemberCard member={member} />
      <Banner message={t('partners:linkedMember')} />
      <StandingActions member={member} />
    </DetailScreen>
  );
}

export default function MemberScreen({ route }) {
  const { t } = useTranslation('admin');
  return (
    <QueryScreen query={useMember(route.params.id)} title={t('member.title')}>
      {(member) => (member.linked ? <LinkedMember member={member} /> : <MemberForm member={member} />)}
    </QueryScreen>
  );
}
