import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { enGB } from 'date-fns/locale/en-GB';
import { ko } from 'date-fns/locale/ko';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

const styles = {
  en: { locale: enGB, day: 'd MMM', dayAndYear: 'd MMM yyyy', time: ', HH:mm' },
  ko: {
    locale: ko,
    day: 'M월 d일',
    dayAndYear: 'yyyy년 M월 d일',
    time: ' a h:mm',
  },
};

export interface Dates {
  /** "2 min ago", "Yesterday", "4 Jan". */
  ago: (time: number, now?: number) => string;
  /** "7 Jan, 08:12". */
  dayAndTime: (time: number, now?: number) => string;
}

export function useDates(): Dates {
  const { t, i18n } = useTranslation();
  const style = i18n.language === 'ko' ? styles.ko : styles.en;
  return useMemo(() => {
    const write = (time: number, now: number, suffix: string): string =>
      format(
        time,
        (isSameYear(time, now) ? style.day : style.dayAndYear) + suffix,
        { locale: style.locale },
      );
    return {
      dayAndTime: (time, now = Date.now()) => write(time, now, style.time),
      ago(time, now = Date.now()) {
        const minutes = differenceInMinutes(now, time);
        // Another device's clock may run a little ahead of this one's.
        if (minutes < -60) return write(time, now, '');
        if (minutes < 1) return t('common.justNow');
        if (minutes < 60) return t('common.minutesAgo', { count: minutes });
        const days = differenceInCalendarDays(now, time);
        if (days === 0)
          return t('common.hoursAgo', { count: Math.floor(minutes / 60) });
        return days === 1 ? t('common.yesterday') : write(time, now, '');
      },
    };
  }, [style, t]);
}
