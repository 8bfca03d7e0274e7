import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionMenu } from '@/components/ActionMenu';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { describeOpenForm } from '@/components/forms/OpenForms';
import { IconText } from '@/components/IconText';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatRelative } from '@/i18n/format';
import { useFormActions } from '../hooks/useFormActions';

const TONES = { draft: 'draft', inTasks: 'accent', published: 'success', archived: 'muted' };

export function OpenFormCard({ form }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('FormFill', { id: form.id })}>
      <Text variant="strong" language={form.shownLanguage} alignStart>
        {form.title}
      </Text>
      <IconText icon={ListChecks}>{describeOpenForm(t, form)}</IconText>
    </Card>
  );
}

export function OwnedFormCard({ form }) {
  const { t } = useTranslation('forms');
  const navigation = useNavigation();
  const actions = useFormActions(form);
  const state = form.status === 'draft' && form.inTasks ? 'inTasks' : form.status;
  const open = () =>
    navigation.navigate(state === 'draft' ? 'FormBuilder' : 'FormResponses', { id: form.id });
  return (
    <Card flush>
      <Touchable onPress={open} className="gap-3 p-4">
        <View className="flex-row items-start gap-2">
          <Text variant="strong" language={form.shownLanguage} alignStart className="flex-1">
            {form.title}
          </Text>
          <StatusPill label={t(`status.${state}`)} tone={TONES[state]} />
        </View>
        <View className="flex-row flex-wrap gap-x-4 gap-y-1">
          <IconText icon={ListChecks}>{t('fieldCount', { count: form.fieldCount })}</IconText>
          <IconText icon={Inbox}>{t('responseCount', { count: form.responseCount })}</IconText>
        </View>
      </Touchable>
      <Divider />
      <View className="flex-row items-center pe-2 ps-4">
        <Text variant="secondary" className="flex-1">
          {t('versionChanged', { version: form.version, when: formatRelative(form.updatedAt) })}
        </Text>
        <ActionMenu title={form.title} actions={actions} />
      </View>
    </Card>
  );
}
