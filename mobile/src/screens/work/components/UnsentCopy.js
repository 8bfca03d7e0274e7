import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { audienceOfEntry, readdressCopy } from '@/api/copies/sending';
import { AudienceField } from '@/components/audience/AudienceField';

import { UnsentCard } from './UnsentCard';

/** A copy that has not arrived. Once it is refused, its audience can be changed for the next try. */
export function UnsentCopy({ entry }) {
  const { t } = useTranslation('copies');
  const [audience, setAudience] = useState(audienceOfEntry(entry));
  const isRefused = entry.status === 'refused';
  const audienceProblem = entry.error?.fields?.audience;
  return (
    <UnsentCard
      entry={{ ...entry, item: null, error: audienceProblem ? {} : entry.error }}
      heading={entry.orgName}
      onRetry={isRefused ? () => readdressCopy(entry, audience) : undefined}
    >
      {isRefused && (
        <AudienceField
          orgId={entry.orgId}
          label={t('audienceIn', { name: entry.orgName })}
          value={audience}
          error={audience === audienceOfEntry(entry) ? audienceProblem : undefined}
          onChange={setAudience}
        />
      )}
    </UnsentCard>
  );
}
