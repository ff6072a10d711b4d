import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { space } from '@/src/infrastructure/theme/scales';
import { themedStyles, usePalette } from '@/src/infrastructure/theme/theme';

import { Card } from './Card';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { IconTile } from './IconTile';
import { SwitchMark } from './SwitchMark';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface RowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  note?: string;
  icon?: IconName;
  danger?: boolean;
  /** It leads to another screen or sheet. */
  chevron?: boolean;
  trailing?: ReactNode;
  /** Without side padding, for a sheet or a card that has its own. */
  flush?: boolean;
}

/** A line of a settings group or an action sheet. */
export function Row({ title, note, icon, danger, chevron, trailing, flush, style, ...props }: RowProps) {
  const colors = usePalette();
  const styles = useStyles();
  const rowStyle = [styles.row, flush && styles.flush, style];
  const content = (
    <>
      {icon && <IconTile icon={icon} danger={danger} />}
      <View style={styles.words}>
        <Text tone={danger ? 'danger' : 'text'}>{title}</Text>
        {note !== undefined && (
          <Text variant="note" tone="muted">
            {note}
          </Text>
        )}
      </View>
      {trailing}
      {chevron && <Icon name="chevronRight" size={18} color={colors.muted} />}
    </>
  );
  return props.onPress ? (
    <Touchable aria-label={title} accessibilityHint={note} {...props} style={rowStyle}>
      {content}
    </Touchable>
  ) : (
    <View testID={props.testID} style={rowStyle}>
      {content}
    </View>
  );
}

interface SwitchRowProps extends Omit<RowProps, 'onPress' | 'trailing' | 'chevron'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...props }: SwitchRowProps) {
  return (
    <Row
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<SwitchMark on={value} />}
      {...props}
    />
  );
}

/** Rows in one card, with hairlines between them. */
export function RowGroup({
  title,
  footer,
  children,
}: PropsWithChildren<{ title?: string; footer?: string }>) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text role="heading" variant="overline" tone="muted" style={styles.margin}>
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        {Children.map(children, (row) => row && <View style={styles.ruled}>{row}</View>)}
      </Card>
      {footer !== undefined && (
        <Text variant="note" tone="muted" style={styles.margin}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  flush: { paddingHorizontal: 0, paddingVertical: space.sm },
  words: { flex: 1 },
  group: { gap: space.sm },
  margin: { paddingHorizontal: space.xs },
  card: { padding: 0, overflow: 'hidden' },
  // The first row's line is pulled up out of the card.
  ruled: { borderTopWidth: 1, borderTopColor: colors.border, marginTop: -1 },
}));
