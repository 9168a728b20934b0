import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconTile } from '../display/IconTile';
import { Column, Row } from '../layout/Stack';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { TextSlot } from '../primitives/TextSlot';
import { RowFrame, type RowFrameProps } from './RowFrame';

export interface ListRowProps extends Omit<RowFrameProps, 'style'> {
  title: string;
  subtitle?: ReactNode;
  /** Shorthand for an IconTile as leading. */
  icon?: IconName;
  leading?: ReactNode;
  /** A setting's current value, in secondary text. */
  value?: string;
  /** A string is rendered as a bold figure. */
  trailing?: ReactNode;
  /** A separate control after the row, outside its pressable area. */
  accessory?: ReactNode;
  chevron?: boolean;
  destructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  accessory,
  chevron = false,
  destructive = false,
  children,
  ...frameProps
}: ListRowProps): ReactNode {
  // A name computed from the content would include the icon glyphs.
  const texts = [title, subtitle, value, trailing, children].filter(Boolean);
  const isTextOnly = texts.every((text) => typeof text === 'string');
  const accessibleName =
    frameProps.onPress && isTextOnly ? texts.join(' ') : undefined;

  return (
    <Row gap="md">
      <RowFrame
        aria-label={accessibleName}
        {...frameProps}
        style={styles.frame}
      >
        <Row gap="md" style={styles.content}>
          {icon && (
            <IconTile icon={icon} tone={destructive ? 'negative' : 'accent'} />
          )}
          {leading}
          <Row flex={1} gap="sm" wrap>
            <Column style={styles.titles}>
              <Text
                variant="bodyStrong"
                tone={destructive ? 'negative' : 'default'}
                numberOfLines={3}
              >
                {title}
              </Text>
              <TextSlot variant="small" tone="secondary">
                {subtitle}
              </TextSlot>
            </Column>
            <TextSlot tone="secondary">{value}</TextSlot>
            <TextSlot variant="bodyStrong" tabular>
              {trailing}
            </TextSlot>
          </Row>
          {chevron && <Icon name="chevron-right" tone="secondary" />}
        </Row>
        {children}
      </RowFrame>
      {accessory}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, gap: 8 },
  content: { minHeight: 32 },
  // Trailing content wraps below the titles when it leaves them less than this.
  titles: { flexBasis: '20%', flexGrow: 1, minWidth: 108 },
});
