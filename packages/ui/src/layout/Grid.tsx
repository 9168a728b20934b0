import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';

import { useGutters } from '../theme/useGutters';
import { Row } from './Stack';

interface GridProps {
  /** Cells wrap below this width, which grows with the font scale. */
  minColumnWidth?: number;
  /** Gives each cell its own row, without remounting it. */
  stacked?: boolean;
  children: ReactNode;
}

/** Equal-width cells that wrap. Give cards the grow prop for equal heights. */
export function Grid({
  minColumnWidth = 220,
  stacked = false,
  children,
}: GridProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const gutters = useGutters();
  const cellStyle: ViewStyle = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: stacked ? '100%' : minColumnWidth * fontScale,
  };

  return (
    <Row wrap align="stretch" style={{ gap: gutters.section }}>
      {Children.map(
        children,
        (child) => child && <View style={cellStyle}>{child}</View>,
      )}
    </Row>
  );
}
