import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Analysis } from '../types';
import { FigureRow } from './FigureRow';
import { Part } from './Part';

function duration(seconds: number, t: TFunction): string {
  if (seconds < 60) return t('statistics.seconds', { seconds });
  const minutes = Math.round(seconds / 60);
  if (minutes < 60) return t('statistics.minutes', { minutes });
  return t('statistics.hours', {
    hours: Math.floor(minutes / 60),
    minutes: minutes % 60,
  });
}

export function Estimates({
  analysis: { sheets, sentences, readingSeconds },
}: {
  analysis: Analysis;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Part title={t('statistics.estimates')}>
      <FigureRow
        label={t('statistics.sheets')}
        detail={t('statistics.sheetsHint')}
        value={sheets}
        testID="estimate-sheets"
      />
      <FigureRow
        label={t('statistics.sentences')}
        value={sentences}
        testID="estimate-sentences"
      />
      <FigureRow
        label={t('statistics.readingTime')}
        value={
          readingSeconds === undefined ? undefined : duration(readingSeconds, t)
        }
        testID="estimate-reading"
      />
    </Part>
  );
}
