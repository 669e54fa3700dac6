import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { useNoteExport } from '../hooks/useNoteExport';

interface Props {
  text: string;
  onClose: () => void;
}

export function ExportSheet({ text, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { name, sharesAsFile, refused, copy, save, share } = useNoteExport(
    text,
    onClose,
  );
  return (
    <Sheet title={t('sharing.title')} onClose={onClose}>
      {refused && (
        <Notice
          tint="danger"
          title={t(`sharing.refused.${refused}`)}
          message={t('sharing.refusedHint')}
        >
          <Button
            compact
            icon="copy-outline"
            label={t('sharing.copyInstead')}
            onPress={copy}
          />
        </Notice>
      )}
      {text === '' ? (
        <EmptyState
          icon="share-outline"
          title={t('sharing.empty')}
          hint={t('sharing.emptyHint')}
        />
      ) : (
        <RowGroup>
          <Row icon="copy-outline" label={t('sharing.copy')} onPress={copy} />
          <Row
            icon="document-text-outline"
            tint="good"
            label={t('sharing.saveTxt')}
            detail={`${name}.txt`}
            onPress={() => save('txt')}
          />
          <Row
            icon="code-slash-outline"
            tint="good"
            label={t('sharing.saveMd')}
            detail={`${name}.md`}
            onPress={() => save('md')}
          />
          <Row
            icon="share-outline"
            label={t('sharing.share')}
            detail={sharesAsFile ? t('sharing.sharesAsFile') : undefined}
            onPress={share}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}
