import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Loading } from '@/components/Loading';
import { Notice } from '@/components/Notice';
import type { Loaded } from '../hooks/useLoaded';

interface Props<T> {
  loaded: Loaded<T>;
  failure: string;
  children: (value: T) => ReactNode;
}

export function WhenLoaded<T>({
  loaded,
  failure,
  children,
}: Props<T>): ReactNode {
  const { t } = useTranslation();
  if (loaded.phase === 'ready') return children(loaded.value);
  if (loaded.phase === 'loading')
    return <Loading label={t('history.loading')} />;
  return (
    <Notice tint="danger" message={failure}>
      <Button
        compact
        kind="secondary"
        label={t('common.retry')}
        onPress={loaded.retry}
      />
    </Notice>
  );
}
