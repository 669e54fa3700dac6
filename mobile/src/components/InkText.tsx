import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

const variants = {
  display: 'font-serif text-display',
  headline: 'font-serif text-headline',
  title: 'font-serif text-title',
  banner: 'font-serif text-banner',
  heading: 'font-serif text-heading',
  figure: 'font-sans text-title',
  figureStrong: 'font-strong text-title',
  body: 'font-sans text-body',
  bodyStrong: 'font-strong text-body',
  control: 'font-sans text-control',
  controlStrong: 'font-strong text-control',
  small: 'font-sans text-small',
  smallStrong: 'font-strong text-small',
  caption: 'font-sans text-caption',
  captionStrong: 'font-strong text-caption',
  overline: 'font-sans text-caption uppercase tracking-overline',
};

const tones = {
  ink: 'text-ink',
  soft: 'text-soft',
  muted: 'text-muted',
  accent: 'text-accent',
  good: 'text-good',
  danger: 'text-danger',
  /** On an ink fill. */
  page: 'text-page',
};

export type TextVariant = keyof typeof variants;
export type TextTone = keyof typeof tones;

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
}

export function InkText({
  variant = 'body',
  tone = 'ink',
  className,
  ...rest
}: Props): ReactNode {
  return (
    <Text
      // Korean wraps between words, not inside them.
      lineBreakStrategyIOS="hangul-word"
      className={clsx(
        'web:break-keep',
        variants[variant],
        tones[tone],
        // The serif sits low, and a limit on lines would clip its descenders.
        rest.numberOfLines &&
          variants[variant].startsWith('font-serif') &&
          '-mb-0.5 pb-0.5',
        className,
      )}
      {...rest}
    />
  );
}
