import { searchFavorites } from './searchFavorites';

const FAVORITES = [
  ['Zumo', 'Juice'],
  ['Café', 'Coffee'],
  ['¿Dónde está?', 'Where is it?'],
  ['árbol {{count}} $t(x) <b> "a" (.*', 'Tree'],
].map(([sourceText, translatedText]) => ({ sourceText, translatedText }));

function searchTranslations(query, sortOrder) {
  return searchFavorites(FAVORITES, query, sortOrder).map(
    favorite => favorite.translatedText,
  );
}

it.each(['cafe', 'CAFÉ ', 'cafe\u0301', 'coff'])('finds Café by %p', query => {
  expect(searchTranslations(query)).toEqual(['Coffee']);
});

it.each(['{{count}}', '$t(x)', '<b>', '"a"', '(.*'])(
  'matches %p literally',
  query => {
    expect(searchTranslations(query)).toEqual(['Tree']);
  },
);

it('does not match across the source and the translation', () => {
  expect(searchTranslations('zumo juice')).toEqual([]);
});

it.each([
  ['newest', ['Juice', 'Coffee', 'Where is it?', 'Tree']],
  ['oldest', ['Tree', 'Where is it?', 'Coffee', 'Juice']],
  ['alphabetical', ['Tree', 'Coffee', 'Where is it?', 'Juice']],
])(
  'returns everything in %s order for a blank query',
  (sortOrder, expected) => {
    expect(searchTranslations(' ', sortOrder)).toEqual(expected);
  },
);

it('leaves its input in order', () => {
  searchFavorites(FAVORITES, '', 'oldest');
  searchFavorites(FAVORITES, '', 'alphabetical');
  expect(FAVORITES[0].sourceText).toBe('Zumo');
});

it.each([
  [['Kraków', 'Łódź', 'Madryt']],
  [['Данія', 'Європа', 'Київ']],
  [['アメリカ', 'いいえ', 'ウール']],
])('collates %p, whose code units are in another order', texts => {
  const favorites = texts.map(sourceText => ({ sourceText })).reverse();
  const sorted = searchFavorites(favorites, '', 'alphabetical');
  expect(sorted.map(favorite => favorite.sourceText)).toEqual(texts);
});
