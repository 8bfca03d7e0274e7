import Clock from 'lucide-react-native/icons/clock';
import { useMemo } from 'react';
import { timeZone } from '#domain/schemas/common.js';
import { SelectField } from './SelectField';

const optionOf = (zone) => ({ value: zone, label: zone.replaceAll('_', ' ') });

// Engines list one name for each zone, and take its others too: Europe/Kyiv beside Europe/Kiev.
const optionFor = (typed) => timeZone().isValidSync(typed) && optionOf(typed);

/** An IANA time zone. With `inheritLabel`, null is a choice too. */
export function TimeZoneField({ inheritLabel, ...props }) {
  const zones = useMemo(() => [...new Set(['UTC', ...Intl.supportedValuesOf('timeZone')])].map(optionOf), []);
  const options = inheritLabel ? [{ value: null, label: inheritLabel }, ...zones] : zones;
  return <SelectField icon={Clock} options={options} optionFor={optionFor} {...props} />;
}
