import { html } from '@/documents/pdf/markup';

test.each([
  ['escapes a string', `<b title="x">A&B's`, '&lt;b title=&quot;x&quot;&gt;A&amp;B&#39;s'],
  ['does not escape nested markup again', html`<b>${'A&B'}</b>`, '<b>A&amp;B</b>'],
  ['joins nested arrays', ['<', [html`<br />`, 0]], '&lt;<br />0'],
  ['omits false, null and undefined', [false, null, undefined], ''],
  ['rounds a number to two decimals', 1 / 3, '0.33'],
])('the html tag %s', (_name, content, expected) => {
  expect(html`${content}`.source).toBe(expected);
});
