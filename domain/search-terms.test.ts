import { buildSearchTerms, getSearchWords } from './search-terms';

function isMatch(searchText, storedText) {
  const terms = buildSearchTerms(storedText);
  return getSearchWords(searchText).every((word) => terms[word] === true);
}

test.each([
  ['jose', 'José Álvarez'],
  ['JOSÉ', 'Jose Alvarez'],
  ['lab', 'Harbor Labs'],
  ['labs har', 'Harbor Labs'],
  ['soren', 'Søren Łukasz'],
  ['weiss', 'Hannah Weiß'],
  ['obrien', 'Pat O’Brien'],
  ["o'bri", 'Pat O’Brien'],
  ['luc', 'Jean-Luc'],
  ['иван', 'Иван Петров'],
  ['ΟΔΥΣ', 'Οδυσσέας'],
  ['محم', 'محمد علي'],
  ['太郎', '田中太郎'],
  ['김민', '김민준'],
  ['Wolfeschlegelsteinhausen', 'Hubert Wolfeschlegelsteinhausen'],
])('%s finds %s', (searchText, storedText) => {
  expect(isMatch(searchText, storedText)).toBe(true);
});

test.each([
  ['arbor', 'Harbor Labs'],
  ['harbor cafes', 'Harbor Labs'],
])('%s does not find %s', (searchText, storedText) => {
  expect(isMatch(searchText, storedText)).toBe(false);
});

test('drops characters that have a meaning in a Firestore field path', () => {
  expect(getSearchWords('a.b/c[d]*`e`~__f__')).toEqual(['a', 'b', 'c', 'd', 'e', 'f']);
});
