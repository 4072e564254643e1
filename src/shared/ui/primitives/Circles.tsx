import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { extractInitials } from '../../lib';
import { useTheme, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const SIZES = {
  small: { diameter: 32, iconSize: 16, textVariant: 'badge' },
  medium: { diameter: 44, iconSize: 20, textVariant: 'bodyStrong' },
  large: { diameter: 52, iconSize: 24, textVariant: 'heading' },
} as const;

const AVATAR_TONES: Tone[] = ['brand', 'info', 'violet', 'cyan', 'warning'];

interface CircleProps {
  tone?: Tone;
  size?: keyof typeof SIZES;
}

function Circle({ tone, size, children }: Required<CircleProps> & { children: ReactNode }): ReactNode {
  const { tones } = useTheme();
  const { diameter } = SIZES[size];
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: diameter, height: diameter, borderRadius: diameter / 2, backgroundColor: tones[tone].tint },
      ]}
    >
      {children}
    </View>
  );
}

export function IconCircle({
  icon,
  tone = 'brand',
  size = 'medium',
}: CircleProps & { icon: IconName }): ReactNode {
  return (
    <Circle tone={tone} size={size}>
      <Icon name={icon} tone={tone} size={SIZES[size].iconSize} />
    </Circle>
  );
}

/** Holds one or two characters, such as a position in a list. */
export function TextCircle({
  text,
  tone = 'neutral',
  size = 'medium',
}: CircleProps & { text: string }): ReactNode {
  return (
    <Circle tone={tone} size={size}>
      <AppText variant={SIZES[size].textVariant} tone={tone} allowFontScaling={false}>
        {text}
      </AppText>
    </Circle>
  );
}

/** Shows the initials of `name`. The default `tone` is the same for a name on every screen. */
export function Avatar({ name, tone = getNameTone(name), size }: CircleProps & { name: string }): ReactNode {
  return <TextCircle text={extractInitials(name)} tone={tone} size={size} />;
}

function getNameTone(name: string): Tone | undefined {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length];
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});
