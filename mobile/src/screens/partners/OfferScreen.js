import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { linkOfferSchema } from '#domain/schemas/partners.js';
import { useOfferGroup } from '@/api/partners';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ComposerScreen } from '@/components/screen/ComposerScreen';
import { DetailScreen } from '@/components/screen/DetailScreen';
import { Text } from '@/components/Text';
import { schemaResolver, showFieldErrors } from '@/i18n/validation';
import { LinkCard } from './components/LinkCard';
import { LinkGroupField, TermsFields } from './components/LinkFields';

function OfferCode({ link, onDone }) {
  const { t } = useTranslation('partners');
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
      </Card>
      <Banner message={t('offer.passOn')} />
      <LinkCard link={link} />
    </DetailScreen>
  );
}

export default function OfferScreen({ navigation }) {
  const { t } = useTranslation('partners');
  const offer = useOfferGroup();
  const form = useForm({
    resolver: schemaResolver(linkOfferSchema),
    defaultValues: { groupId: null, requiresApproval: false, endsAt: null },
  });
  const send = form.handleSubmit((values) =>
    offer.mutate(values, { onError: (error) => showFieldErrors(form, error) }),
  );

  if (offer.data) return <OfferCode link={offer.data} onDone={navigation.goBack} />;
  return (
    <ComposerScreen
      title={t('offer.title')}
      dirty={form.formState.isDirty}
      submit={{ label: t('offer.submit'), busy: offer.isPending, onPress: send }}
    >
      <Banner message={t('offer.effect')} />
      <LinkGroupField
        partner
        control={form.control}
        label={t('common:groupKinds.partner')}
        hint={t('offer.groupHint')}
      />
      <TermsFields control={form.control} />
    </ComposerScreen>
  );
}
