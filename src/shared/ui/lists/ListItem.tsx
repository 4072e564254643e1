import { Children, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type AccessibilityProps } from 'react-native';
import { useThemedStyles, type Theme } from '../../theme';
import { ListItemContent, type ListItemContentProps } from './ListItemContent';

interface ListItemProps
  extends ListItemContentProps, Pick<AccessibilityProps, 'role' | 'aria-label' | 'aria-checked'> {
  hasChevron?: boolean;
  onPress?(): void;
  /** Disables the row, and shows a lock and this text instead of `subtitle`. */
  disabledReason?: string;
  /** Controls sit beside the row's press target, because a button must not contain another. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
  /** Content below the row and outside its press target, such as buttons or a progress bar. */
  children?: ReactNode;
}

export function ListItem({
  hasChevron,
  onPress,
  disabledReason,
  leadingControl,
  trailingControl,
  children,
  role = 'button',
  'aria-label': accessibleName,
  'aria-checked': isChecked,
  ...contentProps
}: ListItemProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  const [isPressed, setIsPressed] = useState(false);

  const contentStyle = [
    styles.content,
    !!leadingControl && styles.afterControl,
    !!trailingControl && styles.beforeControl,
  ];
  const content = disabledReason ? (
    <ListItemContent {...contentProps} titleTone="muted" subtitle={disabledReason} trailingIcon="lock" />
  ) : (
    <ListItemContent
      {...contentProps}
      trailingIcon={hasChevron ? 'chevron-right' : contentProps.trailingIcon}
    />
  );

  return (
    <View style={isPressed && styles.pressed}>
      <View style={styles.row}>
        {leadingControl && <View style={styles.leadingControl}>{leadingControl}</View>}
        {onPress ? (
          <Pressable
            role={role}
            aria-label={accessibleName}
            aria-checked={isChecked}
            disabled={!!disabledReason}
            onPress={() => onPress()}
            onPressIn={() => setIsPressed(true)}
            onPressOut={() => setIsPressed(false)}
            style={contentStyle}
          >
            {content}
          </Pressable>
        ) : (
          <View accessible role="group" aria-label={accessibleName} style={contentStyle}>
            {content}
          </View>
        )}
        {trailingControl && <View style={styles.trailingControl}>{trailingControl}</View>}
      </View>
      {Children.toArray(children).length > 0 && <View style={styles.details}>{children}</View>}
    </View>
  );
}

const createStyles = ({ colors, sizes, spacing }: Theme) =>
  StyleSheet.create({
    pressed: { backgroundColor: colors.field },
    row: { flexDirection: 'row', alignItems: 'center' },
    content: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: sizes.control,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    afterControl: { paddingLeft: spacing.xs },
    beforeControl: { paddingRight: spacing.sm },
    leadingControl: { paddingLeft: spacing.sm },
    trailingControl: {
      flexDirection: 'row',
      alignItems: 'center',
      maxWidth: '50%',
      paddingRight: spacing.md,
    },
    details: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  });
