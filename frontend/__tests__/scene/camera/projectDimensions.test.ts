import { buildCabinSize, buildDesign } from '@/__tests__/support/factories';
import { getDetailsView } from '@/domain/cabin/detailsView';
import { listSizePresets } from '@/domain/cabin/sizePresets';
import { resolveCabin } from '@/domain/cabinLayout/resolveCabin';
import { projectDimensions } from '@/scene/camera/projectDimensions';

const VIEW_SIZE = { width: 320, height: 240 };
const HEADER_HEIGHT_POINTS = 72;

test.each(listSizePresets('millimeters'))(
  'the dimension lines of $name are in view, below the header',
  ({ size }) => {
    const design = buildDesign({ size: { ...buildCabinSize(), ...size } });
    const { preset, ...framing } = getDetailsView('size', resolveCabin(design));
    const topInsetFraction = HEADER_HEIGHT_POINTS / VIEW_SIZE.height;

    const lines = projectDimensions({
      design,
      preset,
      framing: { ...framing, topInsetFraction },
      size: VIEW_SIZE,
    });

    const hiddenEnds = lines
      .flatMap(({ start, end }) => [start, end])
      .filter(({ x, y }) => x < 0 || x > VIEW_SIZE.width || y < HEADER_HEIGHT_POINTS || y > VIEW_SIZE.height);
    expect(hiddenEnds).toEqual([]);
  },
);
