import { useTranslation } from 'react-i18next';

import { InOrganization } from '@/api/scope';

import { RecipientsField } from '../audience/RecipientsField';
import { Card } from '../Card';
import { ChipChoiceField } from '../fields/ChipChoiceField';

/** The person's other organizations, and an audience in each that is chosen. `others` comes from useAlsoSend. */
export function AlsoSendFields({ others: { candidates, chosen, choose, address, noteReach } }) {
  const { t } = useTranslation('copies');
  if (!candidates.length) return null;
  return (
    <Card>
      <ChipChoiceField
        multiple
        label={t('alsoSend')}
        hint={t('alsoSendHint')}
        options={candidates.map(({ orgId, orgName }) => ({ value: orgId, label: orgName }))}
        value={chosen.map(({ orgId }) => orgId)}
        onChange={choose}
      />
      {chosen.map(({ orgId, orgName, audience, error }) => (
        <InOrganization key={orgId} value={orgId}>
          <RecipientsField
            label={t('audienceIn', { name: orgName })}
            value={audience}
            error={error}
            onChange={(next) => address(orgId, next)}
            onReach={(reach) => noteReach(orgId, reach)}
          />
        </InOrganization>
      ))}
    </Card>
  );
}
