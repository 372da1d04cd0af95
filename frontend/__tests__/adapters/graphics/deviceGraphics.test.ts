import { File } from 'expo-file-system';
import { GLView } from 'expo-gl';

import { renderJpeg } from '@/adapters/documents/renderJpeg';
import { deviceGraphics } from '@/adapters/graphics/deviceGraphics';
import { addSnapshotInlining } from '@/adapters/graphics/snapshotInlining';

import { createFakeGlContext } from '../../support/fakeGlContext';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('@/adapters/documents/renderJpeg', () => ({ renderJpeg: jest.fn() }));
jest.mock('expo-gl', () => ({
  GLView: { createContextAsync: jest.fn(), destroyContextAsync: jest.fn(), takeSnapshotAsync: jest.fn() },
}));

const SIZE = { width: 300, height: 200 };
const FRAMEBUFFER = { id: 7 };
const base64ByUri = new Map();

beforeEach(() => {
  base64ByUri.clear();
  File.mockImplementation((uri) => ({
    exists: base64ByUri.has(uri),
    delete: () => base64ByUri.delete(uri),
  }));
  renderJpeg.mockImplementation(async ({ uri }) => {
    const temporaryUri = 'file:///cache/ImageManipulator/copy.jpg';
    base64ByUri.set(temporaryUri, base64ByUri.get(uri));
    return { dataUri: `data:image/jpeg;base64,${base64ByUri.get(uri)}`, temporaryUri };
  });
  GLView.createContextAsync.mockResolvedValue(createFakeGlContext());
  GLView.takeSnapshotAsync.mockImplementation(async (gl) => {
    const localUri = 'file:///cache/GLView/snapshot.jpeg';
    base64ByUri.set(localUri, btoa(gl.countCalls('flushEXP') > 0 ? 'cabin' : 'black'));
    return { localUri };
  });
});

test('a plus sign in a texture path is percent-encoded', async () => {
  base64ByUri.set('file:///a+b/oak.jpg', '');

  const source = await deviceGraphics.loadTextureSource({ uri: 'file:///a+b/oak.jpg', ...SIZE });

  expect(source.localUri).toBe('file:///a%2Bb/oak.jpg');
});

test('a missing texture file is rejected', async () => {
  const loading = deviceGraphics.loadTextureSource({ uri: 'file:///images/missing.jpg', ...SIZE });

  await expect(loading).rejects.toThrow('missing.jpg');
});

test('a texture URI with another scheme than file is rejected', async () => {
  base64ByUri.set('content://media/1', '');

  const loading = deviceGraphics.loadTextureSource({ uri: 'content://media/1', ...SIZE });

  await expect(loading).rejects.toThrow('content://media/1');
});

test('a snapshot includes the commands that were still batched', async () => {
  const context = await addSnapshotInlining(deviceGraphics).createOffscreenContext();

  const uri = await context.captureJpeg(FRAMEBUFFER, SIZE, 0.9);

  expect(uri).toBe(`data:image/jpeg;base64,${btoa('cabin')}`);
});

test('a snapshot leaves no file', async () => {
  const context = await addSnapshotInlining(deviceGraphics).createOffscreenContext();

  await context.captureJpeg(FRAMEBUFFER, SIZE, 0.9);

  expect(base64ByUri.size).toBe(0);
});

test('importing the renderer leaves console.warn and the missing DOM unchanged', () => {
  const originalWarn = console.warn;

  jest.requireActual('@/adapters/graphics/createRenderer');

  expect(console.warn).toBe(originalWarn);
  expect(globalThis.document).toBeUndefined();
});
