import { LANGUAGES } from '../../constants/languages';

const EXPORT_FORMAT_VERSION = 1;

function formatLanguagePair({ sourceLang, targetLang, mode }, labels) {
  const [sourceName, targetName] = [sourceLang, targetLang].map(
    code => labels.languages?.[code] ?? LANGUAGES[code]?.nativeName ?? code,
  );
  return `${sourceName} ${mode === 'conversation' ? '↔' : '→'} ${targetName}`;
}

function formatFavorite(favorite, labels) {
  const { sourceText, translatedText } = favorite;
  const languagePair = formatLanguagePair(favorite, labels);
  return [languagePair, sourceText, translatedText].join('\n');
}

function formatSetup(setup, labels) {
  const modeName = labels.modes?.[setup.mode] ?? setup.mode;
  return `${setup.name}\n${modeName} · ${formatLanguagePair(setup, labels)}`;
}

function formatSection(heading, blocks) {
  return blocks.length > 0
    ? [`${heading}\n${'='.repeat(heading.length)}`, ...blocks]
    : [];
}

function formatText({ favorites, setups }, labels) {
  const favoriteBlocks = favorites.map(item => formatFavorite(item, labels));
  const setupBlocks = setups.map(item => formatSetup(item, labels));
  return [
    ...formatSection(labels.favorites, favoriteBlocks),
    ...formatSection(labels.setups, setupBlocks),
  ].join('\n\n');
}

function formatJson({ favorites, setups }) {
  const header = {
    app: 'Sotto',
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt: new Date().toISOString(),
  };
  return JSON.stringify({ ...header, favorites, setups }, null, 2);
}

const FILE_TYPES = {
  json: {
    extension: 'json',
    mimeType: 'application/json',
    formatContent: formatJson,
  },
  text: { extension: 'txt', mimeType: 'text/plain', formatContent: formatText },
};

function formatLocalDate(date) {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
}

/**
 * Returns `{fileName, mimeType, content}` for `data`, which is `{favorites, setups}`.
 * The `text` format needs `labels`: the headings `favorites` and `setups`, and the
 * names in `modes` and `languages`, each an object keyed by code.
 */
export function createExportFile(data, formatName, labels) {
  const { extension, mimeType, formatContent } = FILE_TYPES[formatName];
  return {
    fileName: `sotto-${formatLocalDate(new Date())}.${extension}`,
    mimeType,
    content: `${formatContent(data, labels)}\n`,
  };
}
