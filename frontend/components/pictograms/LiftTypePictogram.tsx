import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import type { LiftType, LiftTypeId } from '@/domain/cabin/sizePresets';

import { PlanPictogram } from './PlanPictogram';

const MM_PER_POINT = 28;
const BODY_OPACITY = 0.45;

// Each figure is drawn in millimeters about its own center.
const PERSON = (
  <>
    <Rect x={-230} y={-120} width={460} height={220} rx={110} opacity={BODY_OPACITY} />
    <Circle cy={15} r={105} />
  </>
);
const WHEELCHAIR = (
  <>
    <Path
      d="M-350-160h70v580h-70ZM280-160h70v580h-70ZM-190 130h160v400a80 80 0 0 1-160 0ZM30 130h160v400a80 80 0 0 1-160 0Z"
      opacity={BODY_OPACITY}
    />
    {PERSON}
  </>
);
const BED = (
  <G opacity={BODY_OPACITY}>
    <Rect x={-260} y={-990} width={520} height={300} rx={110} />
    <Rect x={-390} y={-610} width={780} height={1640} rx={90} />
    <Rect x={-390} y={-1070} width={780} height={2100} rx={90} opacity={BODY_OPACITY} />
  </G>
);

/** Positions are millimeters from the middle of the floor. */
const FIGURES: Record<LiftTypeId, { shape: ReactNode; transform: string }[]> = {
  home: [
    { shape: PERSON, transform: 'translate(0 -230)' },
    { shape: PERSON, transform: 'translate(0 220)' },
  ],
  apartment: [
    { shape: PERSON, transform: 'translate(0 -440)' },
    { shape: WHEELCHAIR, transform: 'translate(0 -40)' },
  ],
  office: [
    { shape: PERSON, transform: 'translate(-320 -440)' },
    { shape: WHEELCHAIR, transform: 'translate(-320 -40)' },
    { shape: PERSON, transform: 'translate(410 -420)' },
    { shape: PERSON, transform: 'translate(410 0)' },
    { shape: PERSON, transform: 'translate(410 420)' },
  ],
  hospital: [
    { shape: BED, transform: 'translate(-190 0)' },
    { shape: PERSON, transform: 'translate(440 -480) rotate(90)' },
  ],
};

/** A lift type's plan with its passengers. All types share one scale. */
export function LiftTypePictogram({
  liftType,
  isSelected,
}: {
  liftType: LiftType;
  isSelected: boolean;
}): ReactNode {
  const { colors } = useTheme();
  const color = isSelected ? 'primary' : 'onSurfaceVariant';

  return (
    <PlanPictogram size={liftType.values} mmPerPoint={MM_PER_POINT} wallColor={color}>
      <G
        fill={colors[color]}
        transform={`translate(${liftType.values.cabinWidthMm / 2} ${liftType.values.cabinDepthMm / 2})`}
      >
        {FIGURES[liftType.id].map(({ shape, transform }) => (
          <G key={transform} transform={transform}>
            {shape}
          </G>
        ))}
      </G>
    </PlanPictogram>
  );
}
