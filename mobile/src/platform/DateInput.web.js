import { clsx } from 'clsx';
import { useState } from 'react';
import { formatDate, formatDateTime, formatTime } from '@/i18n/format';
import { hasKeyboard } from './keyboard';

const WEEKDAY = { weekday: 'short' };
// Without an upper end, browsers take years of six digits.
const MODES = {
  date: { type: 'date', max: '9999-12-31', format: (day) => formatDate(day, WEEKDAY) },
  time: { type: 'time', format: (time) => formatTime(`2000-01-01T${time}`) },
  datetime: {
    type: 'datetime-local',
    max: '9999-12-31T23:59',
    format: (moment) => formatDateTime(moment, WEEKDAY),
  },
};

/**
 * A browser writes dates in its own language and not the page's. So its input shows only while someone can type in
 * it, and otherwise lies unseen over the value in the reader's words, where a tap opens its picker.
 */
export function DateInput({ mode, value, onChange, label, placeholder, disabled, inputRef }) {
  const { format, ...input } = MODES[mode];
  const [isTyping, setTyping] = useState(false);
  return (
    <div className="relative flex min-h-12 min-w-0 flex-1 items-center gap-3 font-regular text-body">
      <input
        {...input}
        ref={inputRef}
        aria-label={label}
        disabled={disabled}
        value={value ?? ''}
        onChange={(event) => onChange(event.target.value || null)}
        onClick={(event) => event.currentTarget.showPicker?.()}
        onFocus={() => setTyping(hasKeyboard())}
        onBlur={() => setTyping(false)}
        className={clsx(
          'cursor-pointer bg-transparent text-ink outline-none [&::-webkit-calendar-picker-indicator]:hidden',
          !isTyping && 'absolute inset-0 h-full w-full opacity-0',
        )}
      />
      <span aria-hidden className={clsx('min-w-0 truncate', value && !isTyping ? 'text-ink' : 'text-muted')}>
        {value ? format(value) : !isTyping && placeholder}
      </span>
    </div>
  );
}
