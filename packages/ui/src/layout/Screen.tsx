import { useState, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { AsyncHandler } from '../controls/useAsyncHandler';
import { SheetHost } from '../overlays/SheetHost';
import { useTheme } from '../theme/ThemeProvider';
import { useGutters } from '../theme/useGutters';
import { FooterHeightContext } from './KeyboardScrollView';
import { ScreenFooter } from './ScreenFooter';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScrollArea } from './ScrollArea';

export interface ScreenProps extends Partial<ScreenHeaderProps> {
  /** A full-width bar above the header, such as a TopBar. */
  topBar?: ReactNode;
  banner?: ReactNode;
  /** Stays at the bottom of the window, above the keyboard. */
  footer?: ReactNode;
  /** Set to false when children contain a List or a ScrollArea. */
  scroll?: boolean;
  /** Pull to refresh. When scroll is false, pass it to the List instead. */
  onRefresh?: AsyncHandler;
  maxWidth?: number;
  testID?: string;
  children?: ReactNode;
}

export function Screen({
  title,
  topBar,
  banner,
  footer,
  scroll = true,
  onRefresh,
  maxWidth,
  testID,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const gutters = useGutters();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const hasFooter = Boolean(footer);

  const columnStyle: ViewStyle = {
    alignSelf: 'center',
    gap: gutters.section,
    maxWidth,
    paddingHorizontal: gutters.page,
    width: '100%',
  };
  const paddingTop = gutters.page;
  const paddingBottom = gutters.page + (hasFooter ? 0 : insets.bottom);
  const content = (
    <>
      {title !== undefined && <ScreenHeader title={title} {...headerProps} />}
      {banner}
      {children}
    </>
  );

  return (
    <View
      testID={testID}
      style={{
        backgroundColor: colors.page,
        flex: 1,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingTop: insets.top,
      }}
    >
      {topBar}
      <SheetHost>
        <FooterHeightContext value={hasFooter ? footerHeight : 0}>
          {scroll ? (
            <ScrollArea
              onRefresh={onRefresh}
              contentStyle={[columnStyle, { paddingTop, paddingBottom }]}
            >
              {content}
            </ScrollArea>
          ) : (
            <View style={[columnStyle, { flex: 1, paddingTop }]}>
              {content}
            </View>
          )}
        </FooterHeightContext>
      </SheetHost>
      {hasFooter && (
        <ScreenFooter onHeightChange={setFooterHeight}>
          <View style={columnStyle}>{footer}</View>
        </ScreenFooter>
      )}
    </View>
  );
}
