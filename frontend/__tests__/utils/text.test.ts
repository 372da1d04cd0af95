import { countCodePoints, matchesSearchQuery } from '@/utils/text';

test('an emoji counts as one code point', () => {
  expect(countCodePoints('Lift 🛗')).toBe(6);
});

test.each([
  ['Hôtel Élysée', 'hotel elysee'],
  ['Hotel Elysee', 'ÉLYSÉE'],
  ['King’s Cross', "king's"],
  ["King's Cross", 'king’s'],
  ['Łódź tower', 'lodz'],
  ['Clinic, east wing', ' wing  clinic '],
  ['लॉबी ए', 'लॉबी'],
  ['प्लाज़ा', 'प्लाजा'],
  ['برج أحمد', 'احمد'],
  ['کابین', 'كابين'],
  ['مبنى الردهة', 'مبني الردهه'],
  ['ہوٹل', 'هوٹل'],
  ['مصعـــد', 'مصعد'],
  ['टावर २', '2'],
  ['Tower 2', '٢'],
  ['Lifts L1–L2', 'l1-l2'],
  ['Lifts L1-L2', 'l1—l2'],
  ['ΑΣΑΝΣΕΡ', 'ΑΣ'],
  ['Lobby A', '\u200elobby'],
])('%s matches the query "%s"', (text, query) => {
  expect(matchesSearchQuery(text, query)).toBe(true);
});

test('a query with an absent word does not match', () => {
  expect(matchesSearchQuery('Clinic, east wing', 'west wing')).toBe(false);
});
