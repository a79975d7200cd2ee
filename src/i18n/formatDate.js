const OPTIONS_BY_STYLE = {
  day: { day: 'numeric', month: 'short' },
  dayWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
};

// Hermes creates each Intl.DateTimeFormat in native code, which is too slow to repeat per row.
const formatsByKey = new Map();

function formatInStyle(date, language, style) {
  const key = `${language}:${style}`;
  if (!formatsByKey.has(key)) {
    const format = new Intl.DateTimeFormat(language, OPTIONS_BY_STYLE[style]);
    formatsByKey.set(key, format);
  }
  return formatsByKey.get(key).format(date);
}

function isSameDay(first, second) {
  return first.toDateString() === second.toDateString();
}

/** Returns "Today", "Yesterday" or the local date of `isoTime`, with the year unless it is that of `today`. */
export function formatDate(i18n, isoTime, today) {
  const date = new Date(isoTime);
  const yesterday = new Date(today);
  yesterday.setDate(today.getDate() - 1);
  if (isSameDay(date, today)) {
    return i18n.t('dates.today');
  }
  if (isSameDay(date, yesterday)) {
    return i18n.t('dates.yesterday');
  }
  const isSameYear = date.getFullYear() === today.getFullYear();
  return formatInStyle(date, i18n.language, isSameYear ? 'day' : 'dayWithYear');
}

export function formatDateTime(i18n, isoTime, today) {
  const time = formatInStyle(new Date(isoTime), i18n.language, 'time');
  return `${formatDate(i18n, isoTime, today)}, ${time}`;
}
