import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';

import { IconButton } from '../controls/IconButton';
import { ScrollArea } from '../layout/ScrollArea';
import { Column, Row } from '../layout/Stack';
import { Text } from '../primitives/Text';
import { TextSlot } from '../primitives/TextSlot';
import { createStyles } from '../theme/createStyles';
import { useLabels } from '../theme/labels';
import { useGutters } from '../theme/useGutters';
import { useWidthClass } from '../theme/useWidthClass';
import { Overlay } from './Overlay';
import { SheetHost } from './SheetHost';
import { useWindowInsets } from './windowInsets';

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Pinned below the body: stacked when compact, in a row otherwise. Put the main action last. */
  footer?: ReactNode;
  /** When false, the sheet has its maximum height and no padding, for a List. */
  scroll?: boolean;
  /** The dialog width. A compact window ignores it. */
  width?: number;
  testID?: string;
  children?: ReactNode;
}

// Reanimated skips these when the system setting for reduced motion is on.
const SCRIM_ANIMATION = FadeIn.duration(150);
const PANEL_ANIMATION = FadeInDown.duration(200);

/** A bottom sheet when compact and a centred dialog otherwise. Open while mounted. */
export function Sheet({
  title,
  subtitle,
  onClose,
  footer,
  scroll = true,
  width = 520,
  testID = 'sheet',
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const labels = useLabels();
  const insets = useWindowInsets();
  const isCompact = useWidthClass() === 'compact';
  const paddingHorizontal = useGutters().card;
  const panelStyle = isCompact
    ? [styles.bottomPanel, { paddingBottom: insets.bottom }]
    : [styles.dialogPanel, { marginBottom: insets.bottom, maxWidth: width }];

  return (
    <Overlay label={title} onClose={onClose}>
      <Animated.View entering={SCRIM_ANIMATION} style={StyleSheet.absoluteFill}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => onClose()}
          style={styles.scrim}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[layoutStyles.container, { paddingTop: insets.top }]}
      >
        <View
          style={[
            layoutStyles.container,
            isCompact ? styles.bottomFrame : styles.dialogFrame,
          ]}
        >
          <Animated.View
            testID={testID}
            entering={PANEL_ANIMATION}
            style={[styles.panel, panelStyle, !scroll && styles.fill]}
          >
            <Row
              gap="sm"
              align="flex-start"
              style={[styles.header, { paddingLeft: paddingHorizontal }]}
            >
              <Column flex={1} style={styles.titles}>
                <Text variant="heading" numberOfLines={3} heading>
                  {title}
                </Text>
                <TextSlot variant="small" tone="secondary">
                  {subtitle}
                </TextSlot>
              </Column>
              <IconButton
                icon="close"
                label={labels.close}
                tone="secondary"
                onPress={onClose}
              />
            </Row>
            <SheetHost>
              {scroll ? (
                <ScrollArea
                  avoidKeyboard={false}
                  contentStyle={[styles.body, { paddingHorizontal }]}
                >
                  {children}
                </ScrollArea>
              ) : (
                <View style={styles.fill}>{children}</View>
              )}
            </SheetHost>
            {Boolean(footer) && (
              <View
                style={[
                  styles.footer,
                  !isCompact && styles.footerRow,
                  { paddingHorizontal },
                ]}
              >
                {footer}
              </View>
            )}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const layoutStyles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'box-none' },
});

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  fill: { flex: 1 },
  scrim: {
    backgroundColor: colors.scrim,
    flex: 1,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  bottomFrame: { justifyContent: 'flex-end', paddingTop: spacing.xl },
  dialogFrame: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
  },
  panel: {
    backgroundColor: colors.card,
    flexShrink: 1,
    overflow: 'hidden',
    width: '100%',
  },
  bottomPanel: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  dialogPanel: {
    borderColor: colors.divider,
    borderRadius: radius.card,
    borderWidth: 1,
    maxHeight: 760,
  },
  header: { padding: spacing.sm },
  titles: { paddingTop: spacing.md },
  body: { gap: spacing.lg, paddingBottom: spacing.xl, paddingTop: spacing.xs },
  footer: {
    borderTopColor: colors.divider,
    borderTopWidth: 1,
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  footerRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
}));
