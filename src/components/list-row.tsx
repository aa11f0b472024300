import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type TextStyle,
} from 'react-native';

import { BUTTON_HEIGHT, DISABLED_OPACITY, SPACING } from '@/constants/layout';
import { useColorTokens } from '@/hooks/use-color-tokens';

import { AppText } from './app-text';
import { IconTile, type TileColor } from './icon-tile';

export interface ListRowProps {
  title: string;
  /** A small mark that follows the title. */
  titleAccessory?: ReactNode;
  subtitle?: string;
  /** Short secondary text at the end of the row. */
  value?: string;
  icon?: LucideIcon;
  /** Draws `icon` on a tile of this color. */
  tileColor?: TileColor;
  leading?: ReactNode;
  /** Content at the end that is part of the row's own touch target. */
  trailing?: ReactNode;
  /** Controls at the end that screen readers reach separately from the row. */
  actions?: ReactNode;
  chevron?: boolean;
  emphasized?: boolean;
  destructive?: boolean;
  loading?: boolean;
  disabled?: boolean;
  /** Disables the row and replaces `subtitle`. */
  disabledReason?: string;
  role?: 'button' | 'link' | 'radio' | 'checkbox' | 'switch';
  /** The state of a radio, checkbox or switch row. A checked radio row shows a check mark. */
  checked?: boolean;
  numberOfLines?: number;
  titleStyle?: StyleProp<TextStyle>;
  'aria-label'?: string;
  onPress?(): void;
  onLongPress?(): void;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, value, actions, role = 'button', onPress, onLongPress } = props;
  const colors = useColorTokens();
  const subtitle = props.disabledReason ?? props.subtitle;
  const isDisabled = props.disabled === true || props.disabledReason !== undefined;
  const accessibleName = props['aria-label'] ?? [title, subtitle, value].filter(Boolean).join(', ');
  const content = <ListRowContent {...props} subtitle={subtitle} disabled={isDisabled} />;

  return (
    <View style={styles.row}>
      {onPress ? (
        <Pressable
          role={role}
          aria-label={accessibleName}
          aria-checked={props.checked}
          aria-busy={props.loading}
          disabled={isDisabled || props.loading}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          style={({ pressed }) => [
            styles.content,
            pressed && { backgroundColor: colors.surfacePressed },
          ]}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible aria-label={accessibleName} style={styles.content}>
          {content}
        </View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

function ListRowContent(props: ListRowProps): ReactNode {
  const { icon: Icon, tileColor, numberOfLines } = props;
  const colors = useColorTokens();
  const titleColor = props.destructive ? 'accent' : 'text';
  const dimmedStyle = props.disabled && styles.disabled;

  return (
    <>
      {props.leading}
      {Icon && (
        <View style={dimmedStyle}>
          {tileColor ? (
            <IconTile icon={Icon} color={tileColor} />
          ) : (
            <Icon size={20} color={colors[titleColor]} />
          )}
        </View>
      )}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText
            variant={props.emphasized ? 'headline' : 'body'}
            color={titleColor}
            numberOfLines={numberOfLines}
            style={[styles.title, dimmedStyle, props.titleStyle]}
          >
            {props.title}
          </AppText>
          {props.titleAccessory}
        </View>
        {props.subtitle ? (
          <AppText variant="footnote" color="textSecondary" numberOfLines={numberOfLines}>
            {props.subtitle}
          </AppText>
        ) : null}
      </View>
      {props.value ? (
        <AppText color="textSecondary" numberOfLines={1} style={styles.value}>
          {props.value}
        </AppText>
      ) : null}
      {props.trailing}
      {props.loading && <ActivityIndicator aria-hidden color={colors.textSecondary} />}
      {props.role === 'radio' && props.checked && <Check size={20} color={colors.accent} />}
      {props.chevron && <ChevronRight size={18} color={colors.textSecondary} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 9,
  },
  text: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flexShrink: 1 },
  value: { maxWidth: '45%' },
  actions: { flexDirection: 'row', alignItems: 'center', paddingEnd: SPACING.xs },
  disabled: { opacity: DISABLED_OPACITY },
});
