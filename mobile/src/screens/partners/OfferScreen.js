import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { newGroupSchema } from '#domain/schemas/members.js';
import { linkOfferSchema } from '#domain/schemas/partners.js';
import { useCreateGroup } from '@/api/groups';
import { useOfferGroup } from '@/api/partners';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TextField } from '@/components/fields/TextField';
import { ComposerScreen } from '@/components/screen/ComposerScreen';
import { DetailScreen } from '@/components/screen/DetailScreen';
import { Text } from '@/components/Text';
import { schemaResolver, showFieldErrors } from '@/i18n/validation';
import { PASSING, passOnText } from '@/platform/passOnText';
import { showToast } from '@/utils/toast';
import { LinkCard } from './components/LinkCard';
import { LinkGroupField, TermsFields, useGroupOptions } from './components/LinkFields';

const NEW_GROUP = 'new';

const resolveChosen = schemaResolver(linkOfferSchema, ({ name, ...offer }) => offer);
const resolveNew = schemaResolver(
  linkOfferSchema.omit(['groupId']).concat(newGroupSchema.pick(['name'])),
  ({ groupId, ...offer }) => offer,
);
const resolver = (values) => (values.groupId === NEW_GROUP ? resolveNew : resolveChosen)(values);

function OfferCode({ link, onDone }) {
  const { t } = useTranslation('partners');
  async function passOn() {
    await passOnText(link.code);
    if (PASSING === 'copy') showToast({ tone: 'success', message: t('offer.copied') });
  }
  return (
    <DetailScreen
      title={t('offer.title')}
      footer={<Button size="large" label={t('common:done')} onPress={onDone} />}
    >
      <Card selected className="items-center">
        <Text variant="label">{t('accept.code')}</Text>
        <Text selectable variant="heading" language="en" className="text-center">
          {link.code}
        </Text>
        <Button
          variant="secondary"
          icon={PASSING === 'copy' ? Copy : Share2}
          label={t(`offer.${PASSING}`)}
          onPress={passOn}
        />
      </Card>
      <Banner message={t('offer.passOn')} />
      <LinkCard link={link} />
    </DetailScreen>
  );
}

export default function OfferScreen({ navigation }) {
  const { t } = useTranslation('partners');
  const offer = useOfferGroup();
  const creation = useCreateGroup();
  const form = useForm({
    resolver,
    defaultValues: { groupId: NEW_GROUP, name: '', requiresApproval: false, endsAt: null },
  });
  const { control } = form;
  const groups = useGroupOptions({ partner: true });
  const isNew = useWatch({ control, name: 'groupId' }) === NEW_GROUP;

  function makeCode({ name, ...terms }) {
    // A group that was just made stays chosen, should the terms be refused.
    form.setValue('groupId', terms.groupId);
    offer.mutate(terms, { onError: (error) => showFieldErrors(form, error) });
  }
  const makeGroupFirst = (values) =>
    creation.mutate(
      { name: values.name, kind: 'partner' },
      {
        onSuccess: ({ id }) => makeCode({ ...values, groupId: id }),
        onError: ({ code, message }) => code === 'GROUP_NAME_TAKEN' && form.setError('name', { message }),
      },
    );
  const send = form.handleSubmit(isNew ? makeGroupFirst : makeCode);

  if (offer.data) return <OfferCode link={offer.data} onDone={navigation.goBack} />;
  return (
    <ComposerScreen
      title={t('offer.title')}
      dirty={form.formState.isDirty}
      submit={{ label: t('offer.submit'), busy: creation.isPending || offer.isPending, onPress: send }}
    >
      <Banner message={t('offer.effect')} />
      {groups.length > 0 && (
        <LinkGroupField
          control={control}
          label={t('common:groupKinds.partner')}
          hint={t('offer.groupHint')}
          options={[{ value: NEW_GROUP, label: t('offer.newGroup') }, ...groups]}
        />
      )}
      {isNew && <TextField control={control} name="name" label={t('offer.groupName')} />}
      <TermsFields control={control} />
    </ComposerScreen>
  );
}
