// i18next's own formatter caches one Intl.NumberFormat per value, and each is a native object in Hermes.
const formatsByKey = new Map();

export function formatNumber(
  value,
  language,
  { minimumFractionDigits, maximumFractionDigits },
) {
  const key = `${language}:${minimumFractionDigits}:${maximumFractionDigits}`;
  if (!formatsByKey.has(key)) {
    const options = { minimumFractionDigits, maximumFractionDigits };
    formatsByKey.set(key, new Intl.NumberFormat(language, options));
  }
  return formatsByKey.get(key).format(value);
}
