import type { ReactNode } from 'react';
import { InkText, type TextVariant } from '@/components/InkText';
import { isBlank, replaceBreaks } from '@/counting/domain/whitespace';
import type { Span } from '../types';

interface Props extends Span {
  variant?: TextVariant;
  testID?: string;
}

/** Struck through or underlined, so that colour is not the only sign. */
export function MarkedText({ kind, text, ...rest }: Props): ReactNode {
  const added = kind === 'added';
  return (
    <InkText
      tone={added ? 'good' : 'danger'}
      className={
        added ? 'bg-good-tint underline' : 'bg-danger-tint line-through'
      }
      {...rest}
    >
      {isBlank(text) ? replaceBreaks(text, '¶\n') : text}
    </InkText>
  );
}
