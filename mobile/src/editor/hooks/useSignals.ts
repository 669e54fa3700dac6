import { MAX_NOTE_CHARS } from '@inktally/contract';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { showSnackbar } from '@/components/snackbar/showSnackbar';
import { useServices } from '@/device/useServices';
import { useTargetWords } from '@/targets/hooks/useTargetWords';
import type { DraftText } from '../domain/DraftText';
import { findCrossing } from '../domain/thresholds';

const WARNING_MS = 6000;

/** Tells the writer when an edit crosses a threshold or meets the note limit. */
export function useSignals(text: DraftText): void {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const words = useTargetWords();

  useEffect(
    () =>
      text.state.subscribe((now, before) => {
        if (now.cuts > before.cuts) {
          showSnackbar({
            message: t('editor.limit', { n: MAX_NOTE_CHARS }),
            durationMs: WARNING_MS,
          });
        }
        const crossing = findCrossing(
          before.tally,
          now.tally,
          now.selection.end,
        );
        if (!crossing) return;
        haptics.tap();
        AccessibilityInfo.announceForAccessibility(
          t(`editor.crossed.${crossing.threshold}`, {
            status: words.status(crossing.progress),
          }),
        );
      }),
    [text, t, haptics, words],
  );
}
