import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { Button } from '@/components/Button';
import { InkText } from '@/components/InkText';
import { Loading } from '@/components/Loading';
import { Sheet } from '@/components/Sheet';
import type { DifferenceKind } from '@/counting/domain/differences';
import type { Tally } from '@/counting/types';
import { useTargetWords } from '@/targets/hooks/useTargetWords';
import { COMPARED_RULES } from '../domain/analyse';
import { useAnalysis } from '../hooks/useAnalysis';
import { Estimates } from './Estimates';
import { FigureRow } from './FigureRow';
import { FindingRow } from './FindingRow';
import { Part } from './Part';

interface Props {
  tally: Tally;
  onCleanUp?: (text: string) => void;
  onUndo?: () => void;
  onClose: () => void;
}

/** "Why does a site count differently?" */
export function DifferencesSheet({
  tally,
  onCleanUp,
  onUndo,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const words = useTargetWords();
  const analysis = useAnalysis(tally);
  const [reports, setReports] = useState<readonly string[]>([]);
  const { counts, findings } = analysis;

  const cleanUp = (kind: DifferenceKind, text: string): void => {
    const report = t('statistics.cleaned', {
      kind: t(`statistics.kinds.${kind}`),
    });
    onCleanUp?.(text);
    setReports([...reports, report]);
    AccessibilityInfo.announceForAccessibility(report);
  };
  const undo = (): void => {
    onUndo?.();
    setReports(reports.slice(0, -1));
  };

  return (
    <Sheet
      title={t('statistics.why')}
      onClose={onClose}
      footer={
        reports.length > 0 && (
          <View className="flex-row items-center gap-2">
            <InkText variant="control" tone="good" className="flex-1">
              {reports.at(-1)}
            </InkText>
            <Button
              compact
              kind="secondary"
              icon="arrow-undo-outline"
              label={t('common.undo')}
              onPress={undo}
            />
          </View>
        )
      }
    >
      <InkText variant="small" tone="soft">
        {t('statistics.intro')}
      </InkText>
      <Part title={t('statistics.differences')}>
        {!findings && <Loading label={t('statistics.counting')} />}
        {findings?.length === 0 && (
          <InkText variant="small" className="pt-2">
            {t('statistics.noDifferences')}
          </InkText>
        )}
        {findings?.map((finding) => (
          <FindingRow
            key={finding.kind}
            finding={finding}
            unit={tally.rule.unit}
            onCleanUp={onCleanUp && ((text) => cleanUp(finding.kind, text))}
          />
        ))}
      </Part>
      <Part title={t('statistics.byRule')}>
        {COMPARED_RULES.map(({ name, rule }, index) => (
          <FigureRow
            key={name}
            label={t(`statistics.rules.${name}`)}
            detail={words.rule(rule)}
            value={counts[index]}
            testID={`rule-${name}`}
          />
        ))}
      </Part>
      <Estimates analysis={analysis} />
    </Sheet>
  );
}
