import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Row } from './Layout';

const DEFAULT_MIN_COLUMN_WIDTH = 140;

interface EqualColumnsProps {
  minColumnWidth?: number;
  align?: 'stretch' | 'center';
}

/** Lays out `children` side by side, and stacks them on a narrow screen or with large text. */
export function EqualColumns({
  minColumnWidth = DEFAULT_MIN_COLUMN_WIDTH,
  align = 'stretch',
  children,
}: PropsWithChildren<EqualColumnsProps>): ReactNode {
  const { fontScale } = useWindowDimensions();
  const columnStyle = { flexGrow: 1, flexShrink: 1, flexBasis: minColumnWidth * fontScale };
  return (
    <Row isWrapping align={align}>
      {Children.map(children, child => child && <View style={columnStyle}>{child}</View>)}
    </Row>
  );
}
