import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import { SettingsGroup, SettingsRow } from '@/components/SettingsRow';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { formatName, formatNumber } from '@/i18n/format';

const ACTION_TONES = { invite: 'accent', change: 'warning', none: 'muted', skip: 'muted' };
const NAMES_SHOWN = 30;

function Totals({ summary }) {
  const { t } = useTranslation('import');
  return (
    <View className="flex-row flex-wrap gap-2">
      {Object.entries(ACTION_TONES).map(([action, tone]) => (
        <Card key={action} flush className="grow basis-36 p-3">
          <Text variant="heading" tone={tone}>
            {formatNumber(summary[action])}
          </Text>
          <Text variant="secondary">{t(`actions.${action}`)}</Text>
        </Card>
      ))}
    </View>
  );
}

function Listed({ title, shown, total, children }) {
  const { t } = useTranslation();
  return (
    <Section title={title}>
      <SettingsGroup>{children}</SettingsGroup>
      {total > shown && <Text variant="secondary">{t('andMore', { number: total - shown })}</Text>}
    </Section>
  );
}

/** What a dry run found: the problems if there are any, and otherwise what would happen to whom. */
export function ImportPreview({ report: { rows, problems, newGroups, ignoredColumns, summary } }) {
  const { t } = useTranslation('import');
  if (summary.problems) {
    return (
      <>
        <Banner tone="danger" message={t('mendFirst')} />
        <Listed title={t('problems')} shown={problems.length} total={summary.problems}>
          {problems.map(({ row, column, message }, index) => (
            <SettingsRow
              key={index}
              label={
                column ? t('cell', { row, column: column.replace('displayName', 'name') }) : t('row', { row })
              }
              description={message}
            />
          ))}
        </Listed>
      </>
    );
  }
  return (
    <>
      <Totals summary={summary} />
      {ignoredColumns.length > 0 && (
        <Banner tone="warning" message={t('ignored', { names: ignoredColumns })} />
      )}
      {newGroups.length > 0 && (
        <Banner
          message={t('newGroups', {
            number: newGroups.length,
            names: newGroups.slice(0, NAMES_SHOWN).map(({ name }) => name),
          })}
        />
      )}
      {rows.length > 0 && (
        <Listed
          title={t('people')}
          shown={rows.length}
          total={summary.invite + summary.change + summary.none + summary.skip}
        >
          {rows.map(({ email, displayName, role, groups, action }) => (
            <SettingsRow
              key={email}
              label={displayName ?? email}
              description={[displayName && email, t(`common:roles.${role}`), ...groups.map(formatName)]
                .filter(Boolean)
                .join(' · ')}
              trailing={<StatusPill tone={ACTION_TONES[action]} label={t(`actions.${action}`)} />}
            />
          ))}
        </Listed>
      )}
    </>
  );
}
