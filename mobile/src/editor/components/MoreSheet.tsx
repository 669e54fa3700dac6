import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import type { SheetName } from '../types';

interface Props {
  onOpen: (sheet: SheetName) => void;
  onClose: () => void;
}

export function MoreSheet({ onOpen, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('editor.more')} onClose={onClose}>
      <RowGroup>
        <Row
          chevron
          icon="list-outline"
          label={t('targets.questions')}
          detail={t('editor.questionsHint')}
          onPress={() => onOpen('questions')}
        />
        <Row
          chevron
          icon="time-outline"
          tint="good"
          label={t('history.title')}
          detail={t('editor.historyHint')}
          onPress={() => onOpen('history')}
        />
      </RowGroup>
    </Sheet>
  );
}
