import clsx from 'clsx';
import { Text, type TextProps } from 'react-native';
import type { ColorName } from '../theme/colors';

const VARIANT_CLASSES = {
  display: 'font-serif text-display',
  title: 'font-serif text-title',
  heading: 'font-serif text-heading',
  body: 'font-sans text-body',
  strong: 'font-strong text-body',
  caption: 'font-sans text-caption',
  label: 'font-strong text-caption',
  chip: 'font-strong text-chip',
  overline: 'font-strong text-overline uppercase tracking-overline',
  tab: 'font-strong text-tab',
  compactTab: 'font-strong text-tab-compact',
  identifier: 'font-mono text-identifier',
};

export type TypographyVariant = keyof typeof VARIANT_CLASSES;

/** Large variants scale less, so that a single word still fits a line at 200% text size. */
const MAX_FONT_SCALES: Partial<Record<TypographyVariant, number>> = {
  display: 1.25,
  title: 1.5,
  heading: 1.7,
  tab: 1,
  compactTab: 1,
};

export interface TypographyProps extends TextProps {
  variant?: TypographyVariant;
  color?: ColorName;
}

export function Typography({
  variant = 'body',
  color = 'text',
  className,
  ...textProps
}: TypographyProps) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      className={clsx(VARIANT_CLASSES[variant], `text-${color}`, className)}
      {...textProps}
    />
  );
}
