import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { linkAcceptanceSchema, linkCodeSchema } from '#domain/schemas/partners.js';
import { useAcceptOffer, usePreviewOffer } from '@/api/partners';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { TextField } from '@/components/fields/TextField';
import { ComposerScreen } from '@/components/screen/ComposerScreen';
import { useSubmit } from '@/hooks/useSubmit';
import { formatDateTime } from '@/i18n/format';
import { schemaResolver, showFieldErrors } from '@/i18n/validation';
import { LinkGroupField, useGroupOptions } from './components/LinkFields';

function Acceptance({ code, offer: { orgName: name, requiresApproval, endsAt } }) {
  const { t } = useTranslation('partners');
  const form = useForm({
    resolver: schemaResolver(linkAcceptanceSchema),
    defaultValues: { code, groupId: null },
  });
  const navigation = useNavigation();
  const options = useGroupOptions({ partner: false });
  const accepting = useSubmit(form, useAcceptOffer(), {
    label: t('accept.submit'),
    done: () => t('accept.done', { name }),
  });
  return (
    <ComposerScreen title={name} {...accepting}>
      <Banner message={t('accept.effect', { name })} />
      {requiresApproval && <Banner tone="warning" message={t('accept.approval', { name })} />}
      {endsAt && <Banner tone="warning" message={t('endsOn', { time: formatDateTime(endsAt) })} />}
      <LinkGroupField
        control={form.control}
        label={t('accept.group')}
        hint={t('accept.groupHint')}
        options={options}
      />
      <Button
        variant="text"
        icon={Plus}
        label={t('admin:group.new')}
        className="self-start"
        onPress={() => navigation.navigate('NewGroup')}
      />
    </ComposerScreen>
  );
}

/** First the code, which shows who is offering; then the group that is to work for them. */
export default function AcceptOfferScreen() {
  const { t } = useTranslation('partners');
  const preview = usePreviewOffer();
  const form = useForm({ resolver: schemaResolver(linkCodeSchema), defaultValues: { code: '' } });
  const check = form.handleSubmit((values) =>
    preview.mutate(values, { onError: (error) => showFieldErrors(form, error) }),
  );

  if (preview.data) return <Acceptance code={preview.variables.code} offer={preview.data} />;
  return (
    <ComposerScreen
      title={t('accept.title')}
      submit={{ label: t('accept.check'), busy: preview.isPending, onPress: check }}
    >
      <TextField
        control={form.control}
        name="code"
        icon={KeyRound}
        autoCapitalize="characters"
        autoCorrect={false}
        label={t('accept.code')}
        hint={t('accept.codeHint')}
        onSubmitEditing={check}
      />
    </ComposerScreen>
  );
}
