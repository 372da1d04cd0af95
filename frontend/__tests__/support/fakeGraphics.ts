import { createFakeGlContext, type FakeGlContext } from './fakeGlContext';

/** A graphics adapter with a working GPU. Its snapshots are numbered from 1; see `getSnapshotUri`. */
export function createFakeGraphics() {
  const captureJpeg = jest.fn(async () => getSnapshotUri(captureJpeg.mock.calls.length));
  const destroy = jest.fn(async () => {});
  return {
    loadTextureSource: jest.fn(async ({ uri, width, height }) => ({ localUri: uri, width, height })),
    createOffscreenContext: jest.fn(async () => ({ gl: createFakeGlContext(), captureJpeg, destroy })),
    captureJpeg,
    destroy,
  };
}

export function getSnapshotUri(snapshotNumber: number) {
  return `data:image/jpeg;base64,${btoa(`snapshot ${snapshotNumber}`)}`;
}

/** Counts how often the file of `fileId` was decoded and uploaded. */
export function countTextureUploads(gl: FakeGlContext, fileId: string) {
  return gl.calls.filter(
    ({ name, args }) => name === 'texSubImage2D' && args.at(-1).localUri?.includes(fileId),
  ).length;
}
