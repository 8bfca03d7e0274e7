import { useTranslation } from 'react-i18next';
import { useFormAsWritten } from '@/api/forms';
import { QueryScreen } from '@/components/screen/QueryScreen';
import { useReaderLanguage } from '@/hooks/useReaderLanguage';
import { Builder } from './components/Builder';

function FromExisting({ id, asCopy }) {
  const { t } = useTranslation('forms');
  const query = useFormAsWritten(id);
  return (
    <QueryScreen query={query} title={t(asCopy ? 'new' : 'builder.editTitle')}>
      {(form) => (asCopy ? <Builder initial={{ ...form, coOwnerIds: [] }} /> : <Builder saved={form} />)}
    </QueryScreen>
  );
}

export default function FormBuilderScreen({ route }) {
  const { id, copyOf, pickerId } = route.params ?? {};
  const language = useReaderLanguage();
  const sourceId = id ?? copyOf;
  if (sourceId) return <FromExisting key={sourceId} id={sourceId} asCopy={!id} />;
  return <Builder initial={{ language }} keptAs="form/new" pickerId={pickerId} />;
}
