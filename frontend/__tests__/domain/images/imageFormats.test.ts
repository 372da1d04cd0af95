import { IMAGE_HEADERS, TEXT_HEADER } from '@/__tests__/support/imageFixtures';
import { detectImageFormat } from '@/domain/images/imageFormats';

test.each(Object.keys(IMAGE_HEADERS))('a %s header is recognized', (format) => {
  expect(detectImageFormat(IMAGE_HEADERS[format])).toBe(format);
});

test.each([
  ['text', TEXT_HEADER],
  ['an empty file', new Uint8Array()],
  ['an MP4 video', Buffer.from('\0\0\0\x18ftypmp42', 'latin1')],
])('%s has no image format', (_description, header) => {
  expect(detectImageFormat(header)).toBeUndefined();
});
