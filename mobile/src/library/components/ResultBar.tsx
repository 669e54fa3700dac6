import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Chip } from '@/components/Chip';
import { InkText } from '@/components/InkText';
import { ColorDot } from '@/labels/components/ColorDot';
import type { Shelf } from '../domain/Shelf';
import { useConditions } from '../hooks/useConditions';
import type { FilterProps } from '../types';
import { ChipBar } from './ChipBar';

interface Props extends FilterProps {
  shelf: Shelf;
}

/** How many notes were found, and a chip to lift each filter that is on. */
export function ResultBar({ shelf, ...filtering }: Props): ReactNode {
  const { t } = useTranslation();
  const { rows, isPartial } = useStore(shelf.listing);
  const { colors, tags } = useConditions(filtering);
  return (
    <ChipBar>
      <InkText
        variant="small"
        tone="muted"
        aria-live="polite"
        testID="result-count"
        className="px-1"
      >
        {isPartial
          ? t('library.working')
          : t('labels.uses', { count: rows.length })}
      </InkText>
      {[...colors, ...tags]
        .filter(({ isOn }) => isOn)
        .map(({ key, label, hex, toggle }) => (
          <Chip
            key={key}
            label={label}
            spokenLabel={t('library.liftFilter', { label })}
            leading={hex ? <ColorDot hex={hex} /> : null}
            trailingIcon="close"
            onPress={toggle}
          />
        ))}
    </ChipBar>
  );
}
