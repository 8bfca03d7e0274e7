import Table from 'lucide-react-native/icons/table';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isManager } from '#domain/roles.js';
import { useFormToFill } from '@/api/forms';
import { enqueue } from '@/api/outbox';
import { useScope } from '@/api/scope';
import { Banner } from '@/components/Banner';
import { FormFields } from '@/components/forms/FormFields';
import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/query/QueryView';
import { ComposerScreen } from '@/components/screen/ComposerScreen';
import { Text } from '@/components/Text';
import { LanguageNote } from '@/components/translations/LanguageNote';
import { useFinish } from '@/hooks/useDiscardGuard';
import { useFormFill } from '@/hooks/useFormFill';
import { useOutbox } from '@/hooks/useOutbox';
import { useMembership } from '@/hooks/useSession';
import { haptics } from '@/platform/haptics';

export default function FormFillScreen({ route: { params }, navigation }) {
  const { t } = useTranslation('forms');
  const { id } = params;
  const { orgId } = useScope();
  const { role } = useMembership();
  const query = useFormToFill(id);
  const form = query.data;
  const lane = `form/${id}`;
  const refused = useOutbox({ lane, status: 'refused' }).at(-1);
  const fill = useFormFill({ form, refused });
  const scrollRef = useRef(null);
  const finish = useFinish();
  const [busy, setBusy] = useState(false);

  async function submit() {
    const steps = await fill.submitSteps();
    if (!steps) return;
    const item = { kind: 'form', id };
    const entry = await enqueue({
      orgId,
      lane,
      label: form.title,
      item,
      steps,
      refresh: ['form', 'response'],
    });
    await fill.clear();
    haptics.success();
    finish('FormSent', { id, entryId: entry.id });
  }

  function submitOnce() {
    setBusy(true);
    // The outbox has already said why, if it could not store the response.
    submit()
      .catch(() => {})
      .finally(() => setBusy(false));
  }

  const openResponses = () => navigation.navigate('FormResponses', { id });
  return (
    <ComposerScreen
      title={form?.title ?? t('title')}
      scrollRef={scrollRef}
      actions={
        isManager(role) && <IconButton icon={Table} label={t('responses.title')} onPress={openResponses} />
      }
      offlineMessage={t('fill.offline')}
      notice={
        refused && <Banner tone="danger" message={t('sent.refused', { reason: refused.error.message })} />
      }
      submit={{ label: t('fill.submit'), busy, disabled: form?.status !== 'published', onPress: submitOnce }}
    >
      <QueryView query={query}>
        {() => (
          <>
            {form.description ? (
              <Text language={form.shownLanguage} alignStart>
                {form.description}
              </Text>
            ) : null}
            <LanguageNote item={form} />
            <FormFields fill={fill} scrollRef={scrollRef} />
          </>
        )}
      </QueryView>
    </ComposerScreen>
  );
}
