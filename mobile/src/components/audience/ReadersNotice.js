import { useAudienceCount } from '@/api/audiences';
import { ExternalNotice } from './ExternalNotice';

/** The notice about partners, for a composer whose audience is settled and so has no picker. */
export function ReadersNotice({ audience }) {
  return <ExternalNotice reach={useAudienceCount(audience).data} />;
}
