import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { JobProgress } from '@/components/job/JobProgress';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useExportAll } from '../hooks/useExportAll';
import { useImport } from '../hooks/useImport';
import { ImportReportSheet } from './ImportReportSheet';

/** Import of text files, and export of every note. */
export function TextFilesGroup(): ReactNode {
  const { t } = useTranslation();
  const importing = useImport();
  const exporting = useExportAll();
  const step = importing.step ?? exporting.step;
  return (
    <RowGroup
      title={t('sharing.textFiles')}
      footnote={t('sharing.textFilesHint')}
    >
      <Row
        chevron
        icon="download-outline"
        tint="good"
        label={t('sharing.import')}
        detail={t('sharing.importHint')}
        onPress={importing.start}
      />
      <Row
        chevron
        icon="share-outline"
        tint="good"
        label={t('sharing.exportAll')}
        detail={t('sharing.exportAllHint')}
        onPress={exporting.start}
      />
      {importing.report && (
        <ImportReportSheet
          {...importing.report}
          onClose={importing.closeReport}
        />
      )}
      {step && <JobProgress {...step} />}
    </RowGroup>
  );
}
