import Bookmark from 'lucide-react-native/icons/bookmark';
import { View } from 'react-native';
import { isEmptyAudience } from '#domain/audiences.js';
import { useSavedAudiences } from '@/api/audiences';
import { Chip, ChipRow } from '../Chip';
import { formField } from '../fields/formField';
import { AudienceField } from './AudienceField';

const SHORTCUTS = 6;

/** The audience picker, with saved audiences one tap away for as long as nobody is chosen. */
export const RecipientsField = formField(function RecipientsField(props) {
  const saved = useSavedAudiences().items.slice(0, SHORTCUTS);
  return (
    <View>
      <AudienceField {...props} />
      {isEmptyAudience(props.value) && (
        <ChipRow>
          {saved.map(({ id, name, audience }) => (
            <Chip
              key={id}
              tone="muted"
              icon={Bookmark}
              label={name}
              onPress={() => props.onChange(audience)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
});
