import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { shadows } from '../theme/tokens';

const RESTING = { boxShadow: shadows.card };
const FLOATING = { boxShadow: shadows.floating };

interface CardProps {
  children: ReactNode;
  /** Rounder and with a deeper shadow, for a card that overlaps the gradient band. */
  floating?: boolean;
  onPress?: () => void;
  /** What a screen reader says in place of the card's own text. */
  label?: string;
  className?: string;
  testID?: string;
}

export function Card({ floating, onPress, label, className = '', ...props }: CardProps) {
  const look = `bg-surface ${floating ? 'rounded-panel' : 'rounded-card border border-surface-container'} ${className}`;
  const style = floating ? FLOATING : RESTING;
  return onPress ? (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={style}
      className={`${look} active:bg-surface-container`}
      {...props}
    />
  ) : (
    <View style={style} className={look} {...props} />
  );
}
