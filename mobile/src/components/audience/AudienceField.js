import ChartBar from 'lucide-react-native/icons/chart-bar';
import Users from 'lucide-react-native/icons/users';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InOrganization, useScope } from '@/api/scope';
import { ChipCloud } from '../ChipCloud';
import { Field, splitFieldProps } from '../fields/Field';
import { formField } from '../fields/formField';
import { SelectBox } from '../fields/SelectBox';
import { IconButton } from '../IconButton';
import { AudienceSheet } from './AudienceSheet';
import { BreakdownSheet } from './BreakdownSheet';
import { ExternalNotice } from './ExternalNotice';
import { reachText } from './reachText';
import { useAudienceChoice } from './useAudienceChoice';

function Picker(props) {
  const { t } = useTranslation('audience');
  const [field, { value, onChange, onReach, inputRef }] = splitFieldProps({
    ...props,
    label: props.label ?? t('label'),
  });
  const [sheet, setSheet] = useState(null);
  const choice = useAudienceChoice(value, onChange);
  const { reach, countError } = choice;
  const close = () => setSheet(null);

  const tellReach = useEffectEvent(() => onReach?.(reach));
  useEffect(() => void tellReach(), [reach]);

  const refusal = countError?.fields && Object.values(countError.fields)[0];
  const error = field.error ?? refusal ?? (reach?.count === 0 ? t('validation:audienceEmpty') : undefined);
  return (
    <Field {...field} error={error}>
      <View className="flex-row items-center gap-1">
        <View className="flex-1">
          <SelectBox
            inputRef={inputRef}
            icon={Users}
            label={field.label}
            text={reach && reachText(reach)}
            placeholder={choice.isEmpty ? t('choose') : t('change')}
            invalid={Boolean(error)}
            onPress={() => setSheet('picker')}
          />
        </View>
        {choice.isManager && reach?.count > 0 && (
          <IconButton
            icon={ChartBar}
            tone="accent"
            label={t('breakdown.title')}
            onPress={() => setSheet('breakdown')}
          />
        )}
      </View>
      <ChipCloud chips={choice.chips} />
      <ExternalNotice reach={reach} />
      {sheet === 'picker' && <AudienceSheet title={field.label} choice={choice} onClose={close} />}
      {sheet === 'breakdown' && <BreakdownSheet audience={choice.audience} reach={reach} onClose={close} />}
    </Field>
  );
}

/** The one audience picker: chips and a live count. `orgId` picks in another of the person's organizations. */
export const AudienceField = formField(function AudienceField({ orgId, ...props }) {
  return (
    <InOrganization value={useScope(orgId).orgId}>
      <Picker {...props} />
    </InOrganization>
  );
});
