import type { ReactNode } from 'react';

import { Text } from '../primitives/Text';
import { TextSlot } from '../primitives/TextSlot';
import type { Tone } from '../theme/colors';
import type { TextVariant } from '../theme/tokens';

type FigureSize = 'large' | 'medium' | 'small';

export interface FigureProps {
  value: string;
  unit?: string;
  tone?: Tone;
  size?: FigureSize;
  testID?: string;
}

const VARIANTS: Record<FigureSize, TextVariant> = {
  large: 'display',
  medium: 'title',
  small: 'heading',
};

/** The length of "9,999,999.99". A longer value uses the small size. */
const MAX_FULL_SIZE_LENGTH = 12;

export function Figure({
  value,
  unit,
  tone,
  size = 'large',
  testID,
}: FigureProps): ReactNode {
  const variant =
    VARIANTS[value.length > MAX_FULL_SIZE_LENGTH ? 'small' : size];

  return (
    <Text
      variant={variant}
      tone={tone}
      testID={testID}
      style={{ letterSpacing: 0 }}
      tabular
    >
      {unit ? `${value} ` : value}
      <TextSlot
        variant="smallStrong"
        tone={tone}
        style={{ lineHeight: undefined }}
      >
        {unit}
      </TextSlot>
    </Text>
  );
}
