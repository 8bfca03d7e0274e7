import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isPartner, ROLES } from '#domain/roles.js';
import { GroupsField } from '@/components/audience/GroupsField';
import { Banner } from '@/components/Banner';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { DateField } from '@/components/fields/DateField';
import { useGroupTree } from '@/hooks/useGroupTree';

/** A form's `role` and `groupIds`. A partner belongs to partner groups only. */
export function AccessFields({ form }) {
  const { t } = useTranslation('admin');
  const { control } = form;
  const navigation = useNavigation();
  const { query, tree } = useGroupTree();
  const partner = isPartner(useWatch({ control, name: 'role' }));
  const hasNoGroups = query.isSuccess && !tree.groups.some(({ kind }) => !partner || kind === 'partner');
  const addGroup = () => navigation.navigate('NewGroup', partner ? { kind: 'partner' } : undefined);

  function dropGroupsClosedTo(role) {
    if (!isPartner(role)) return form.setValue('accessEndsAt', null);
    const kept = form.getValues('groupIds').filter((id) => tree.byId.get(id)?.kind === 'partner');
    form.setValue('groupIds', kept, { shouldDirty: true });
  }

  return (
    <>
      <ChoiceField
        control={control}
        name="role"
        label={t('role')}
        options={ROLES.map((value) => ({
          value,
          label: t(`common:roles.${value}`),
          description: t(`roleHints.${value}`),
        }))}
        onChange={dropGroupsClosedTo}
      />
      <GroupsField
        control={control}
        name="groupIds"
        label={t('groups.title')}
        partnerOnly={partner}
        hint={partner ? t('partnerGroupsOnly') : undefined}
      />
      {hasNoGroups && (
        <Banner
          message={t(partner ? 'noPartnerGroups' : 'noGroups')}
          action={{ label: t('group.new'), onPress: addGroup }}
        />
      )}
      {partner && (
        <DateField
          clearable
          mode="instant"
          control={control}
          name="accessEndsAt"
          label={t('partners:accessEnds')}
          hint={t('partners:accessEndsHint')}
        />
      )}
    </>
  );
}
