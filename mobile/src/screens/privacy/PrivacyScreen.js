import Download from 'lucide-react-native/icons/download';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { useDownload } from '@/api/files';
import { useEndSignIn, useSignIns } from '@/api/privacy';
import { Button } from '@/components/Button';
import { QueryView } from '@/components/query/QueryView';
import { DetailScreen } from '@/components/screen/DetailScreen';
import { Section } from '@/components/Section';
import { SettingsGroup, SettingsRow } from '@/components/SettingsRow';
import { StatusPill } from '@/components/StatusPill';
import { formatDate, formatRelative } from '@/i18n/format';

// Enough to recognize one's own devices. Android comes before Linux, which its browsers also name.
const SYSTEMS = {
  iOS: /iPhone|iPad|Darwin/,
  Android: /Android|okhttp/,
  Windows: /Windows/,
  macOS: /Macintosh/,
  Linux: /Linux/,
};
const systemOf = (userAgent) => Object.keys(SYSTEMS).find((name) => SYSTEMS[name].test(userAgent));

function SignIns() {
  const { t } = useTranslation('privacy');
  const signIns = useSignIns();
  const end = useEndSignIn();
  return (
    <QueryView query={signIns}>
      {() => (
        <SettingsGroup>
          {signIns.items.map(({ id, userAgent, createdAt, refreshedAt, current }) => (
            <SettingsRow
              key={id}
              icon={MonitorSmartphone}
              label={systemOf(userAgent) ?? t('signIns.unknown')}
              description={t('signIns.times', {
                since: formatDate(createdAt),
                used: formatRelative(refreshedAt),
              })}
              trailing={
                current ? (
                  <StatusPill tone="success" label={t('signIns.current')} />
                ) : (
                  <Button
                    size="small"
                    variant="secondary"
                    label={t('signIns.end')}
                    onPress={() => end.mutate(id)}
                  />
                )
              }
            />
          ))}
        </SettingsGroup>
      )}
    </QueryView>
  );
}

export default function PrivacyScreen({ navigation }) {
  const { t } = useTranslation('privacy');
  const download = useDownload({ orgId: null });
  return (
    <DetailScreen title={t('title')}>
      <SettingsGroup>
        <SettingsRow
          chevron={false}
          icon={Download}
          label={t('export.action')}
          description={download.isPending ? t('common:loading') : t('export.hint')}
          disabled={download.isPending}
          onPress={() =>
            download.mutate({ method: 'post', path: '/me/export', name: `${t('export.file')}.zip` })
          }
        />
        <SettingsRow
          destructive
          icon={Trash2}
          label={t('deletion.action')}
          onPress={() => navigation.navigate('PrivacyDeletion')}
        />
      </SettingsGroup>
      <Section title={t('signIns.title')}>
        <SignIns />
      </Section>
    </DetailScreen>
  );
}
