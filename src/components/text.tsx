import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANTS = {
  displayLarge: 'font-bold text-display-lg',
  display: 'font-bold text-display',
  headlineLarge: 'font-semibold text-headline-lg',
  headline: 'font-semibold text-headline',
  titleLarge: 'font-semibold text-body-lg',
  title: 'font-semibold text-body',
  body: 'font-regular text-body',
  bodySmall: 'font-regular text-label',
  label: 'font-medium text-label',
  caption: 'font-medium text-caption',
  overline: 'font-semibold text-caption uppercase tracking-[0.6px]',
};

const TONES = {
  plain: 'text-on-surface',
  quiet: 'text-on-surface-variant',
  inverse: 'text-on-primary',
  info: 'text-on-primary-container',
  good: 'text-on-success-container',
  bad: 'text-on-error-container',
  warning: 'text-on-warning-container',
};
export type TextTone = keyof typeof TONES;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: TextTone;
}

/** All text goes through this, since React Native has no inherited font and would fall back to the system's. */
export function Text({ variant = 'body', tone = 'plain', className = '', ...props }: TextProps) {
  // Display sizes are already large. Scaled further, they would push the rest of a 4-inch screen out of view.
  const allowFontScaling = variant !== 'display' && variant !== 'displayLarge';
  return (
    <NativeText
      allowFontScaling={allowFontScaling}
      className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`}
      {...props}
    />
  );
}
