import { fireEventAsync, screen } from '@testing-library/react-native';

import { buildProject } from '@/__tests__/support/factories';
import { renderSignedIn } from '@/__tests__/support/renderSignedIn';
import { StoredImage } from '@/components/media/StoredImage';
import { FramedPrint } from '@/components/print/FramedPrint';

test('the framed region covers a view of other proportions without being stretched', async () => {
  const squareCabin = buildProject({ cabinWidthMm: 1400, cabinDepthMm: 1400 });
  const leftEdge = { zoom: 1, centerX: 0, centerY: 0.5, rotationDegrees: 0 };
  await renderSignedIn(<FramedPrint print={{ fileId: 'print-1', transform: leftEdge }} size={squareCabin} />);

  await fireEventAsync(screen.getByRole('img', { name: 'Your print' }), 'layout', {
    nativeEvent: { layout: { width: 120, height: 60 } },
  });

  // The cached test image has an aspect ratio of 4:3.
  expect(screen.UNSAFE_getByType(StoredImage).props.style).toMatchObject({
    left: 0,
    top: -30,
    width: 160,
    height: 120,
  });
});
