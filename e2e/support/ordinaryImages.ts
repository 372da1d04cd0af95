import sharp, { type Sharp } from 'sharp';

import { createTestFile, createTestImage, type TestFile } from './images';

interface OrdinaryImage extends TestFile {
  /** How the file must look, where that differs from the test image. */
  expectedImage?: Sharp;
  /** The permitted mean difference per channel, where the format itself changes the colors. */
  tolerance?: number;
}

const EXIF_ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8];
const APP1_MARKER = 0xe1;
const APP2_MARKER = 0xe2;

/** Stores the pixels so that applying `orientation` turns them upright. */
async function createOrientedFile(orientation: number): Promise<TestFile> {
  const inverseOrientation = { 6: 8, 8: 6 }[orientation] ?? orientation;
  const tagged = await createTestImage().withMetadata({ orientation: inverseOrientation }).png().toBuffer();
  const stored = await sharp(tagged).autoOrient().png().toBuffer();
  return createTestFile(`orientation-${orientation}.jpg`, sharp(stored).withMetadata({ orientation }).jpeg());
}

function insertJpegSegment(jpeg: Buffer, marker: number, payload: Buffer): Buffer {
  const header = Buffer.from([0xff, marker, 0, 0]);
  header.writeUInt16BE(payload.length + 2, 2);
  return Buffer.concat([jpeg.subarray(0, 2), header, payload, jpeg.subarray(2)]);
}

/** Appends a second picture and indexes both in a multi-picture segment, as phones do for a depth or gain map. */
function createMultiPictureJpeg(primary: Buffer, secondary: Buffer): Buffer {
  // A big-endian TIFF directory with three tags: the version, 2 images, and 32 bytes of entries at offset 50.
  const directory = Buffer.from(
    [
      '4d4d002a000000080003',
      'b00000070000000430313030',
      'b00100040000000100000002',
      'b00200070000002000000032',
      '00000000',
    ].join(''),
    'hex',
  );
  const entries = Buffer.alloc(32);
  const directoryOffset = 10;
  const primaryLength = primary.length - 2 + directoryOffset + directory.length + entries.length;
  entries.writeUInt32BE(0x20030000, 0);
  entries.writeUInt32BE(primaryLength, 4);
  entries.writeUInt32BE(secondary.length, 20);
  entries.writeUInt32BE(primaryLength - directoryOffset, 24);
  const segment = Buffer.concat([Buffer.from('MPF\0'), directory, entries]);
  return Buffer.concat([insertJpegSegment(primary, APP2_MARKER, segment), secondary]);
}

/** The test image as cameras, editors and file managers save it. */
export async function createOrdinaryImages(): Promise<OrdinaryImage[]> {
  const jpeg = await createTestImage().jpeg().toBuffer();
  const cmykJpeg = await sharp(jpeg).withIccProfile('cmyk').toColourspace('cmyk').jpeg().toBuffer();
  const greyJpeg = await createTestImage().flatten().toColourspace('b-w').jpeg().toBuffer();
  const transparentPng = await createTestImage({ colors: { red: 'none' } })
    .png()
    .toBuffer();
  const malformedExif = Buffer.from('Exif\0\0MM\0*\xFF\xFF\xFF\xF0', 'latin1');

  return Promise.all([
    ...EXIF_ORIENTATIONS.map(createOrientedFile),
    createTestFile('progressive.jpg', createTestImage().jpeg({ progressive: true })),
    // The smaller gamut accounts for a difference of about 10; ignoring the profile gives more than 20.
    { name: 'cmyk.jpg', buffer: cmykJpeg, tolerance: 14 },
    createTestFile('display-p3.jpg', createTestImage().withIccProfile('p3').jpeg()),
    { name: 'greyscale.jpg', buffer: greyJpeg, expectedImage: sharp(greyJpeg) },
    { name: 'multi-picture.jpg', buffer: createMultiPictureJpeg(jpeg, greyJpeg) },
    { name: 'malformed-exif.jpg', buffer: insertJpegSegment(jpeg, APP1_MARKER, malformedExif) },
    createTestFile('palette.png', createTestImage().png({ palette: true })),
    createTestFile('16-bit.png', sharp(jpeg).toColourspace('rgb16').png()),
    createTestFile('interlaced.png', createTestImage().png({ progressive: true })),
    {
      name: 'transparent.png',
      buffer: transparentPng,
      expectedImage: createTestImage({ colors: { red: 'white' } }),
    },
    ...['IMG_0001.JPG', 'no-extension', 'jpeg-content.png', 'छत 天井.jpg'].map((name) => ({
      name,
      buffer: jpeg,
    })),
  ]);
}
