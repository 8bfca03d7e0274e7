const TYPES = { date: 'date', time: 'time', datetime: 'datetime-local' };
// Without an upper end, browsers take years of six digits.
const LATEST = { date: '9999-12-31', datetime: '9999-12-31T23:59' };

export function DateInput({ mode, value, onChange, label, disabled, inputRef }) {
  return (
    <input
      ref={inputRef}
      type={TYPES[mode]}
      max={LATEST[mode]}
      aria-label={label}
      disabled={disabled}
      value={value ?? ''}
      onChange={(event) => onChange(event.target.value || null)}
      className="min-h-12 min-w-0 flex-1 bg-transparent font-regular text-body text-ink outline-none"
    />
  );
}
