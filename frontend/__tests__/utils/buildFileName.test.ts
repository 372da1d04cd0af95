import { buildFileName } from '@/utils/buildFileName';

test.each([
  ['Lobby A', 'Lobby A.pdf'],
  ['<b>A&B</b> / "1"', 'b A&B b 1.pdf'],
  ['Tower B (rev. 2), east', 'Tower B (rev. 2), east.pdf'],
  ['Lift [2] #4: 50% | a\\b?', 'Lift 2 4 50 a b.pdf'],
  ['../Lobby.', 'Lobby.pdf'],
  ['Ho\u0302tel', 'Hôtel.pdf'],
  ['होटल की लॉबी', 'होटल की लॉबी.pdf'],
  ['\u202bمصعد الردهة\u202c', 'مصعد الردهة.pdf'],
  ['ශ්\u200dරී', 'ශ්රී.pdf'],
  ['خانه\u200cها', 'خانهها.pdf'],
  ['Auf\u00adzug', 'Aufzug.pdf'],
  ['❤️ / 🛗', 'Cabin.pdf'],
])('the title %j gives the file name %j', (title, expected) => {
  expect(buildFileName(title, 'pdf')).toBe(expected);
});

test('the longest project name fits in 255 bytes', () => {
  expect(Buffer.byteLength(buildFileName('𠮷'.repeat(60), 'pdf'))).toBeLessThanOrEqual(255);
});
