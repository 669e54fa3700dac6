import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Loading } from '@/components/Loading';
import { Page } from '@/components/Page';
import { useMutedStoppedNotice } from '../hooks/useStoppedNotice';
import { useSync } from '../hooks/useSync';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { AccountGroup } from './AccountGroup';
import { ConnectCard } from './ConnectCard';
import { LocationGroup } from './LocationGroup';
import { OwnerChoiceCard } from './OwnerChoiceCard';
import { RecoveryCodeCard } from './RecoveryCodeCard';
import { StateCard } from './StateCard';

export function SyncScreen({ onBack }: { onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  const phase = useSyncStatus('phase');
  const account = useSyncStatus('account');
  const code = useStore(useSync().recoveryCode);
  const [connecting, setConnecting] = useState(false);
  const openForm = (): void => setConnecting(true);
  const closeForm = (): void => setConnecting(false);
  useMutedStoppedNotice();

  /** Each view has a key of its own, so that it starts at the top of the page. */
  const page = (key: string, content: ReactNode, back = onBack): ReactNode => (
    <Page
      key={key}
      title={t('sync.title')}
      subtitle={t('settings.title')}
      onBack={back}
    >
      {content}
    </Page>
  );

  if (code) return page('code', <RecoveryCodeCard code={code} />);
  if (connecting)
    return page('form', <ConnectCard onConnected={closeForm} />, closeForm);
  if (phase === 'starting')
    return page('overview', <Loading label={t('sync.starting')} />);
  if (phase === 'needsChoice') return page('choice', <OwnerChoiceCard />);
  return page(
    'overview',
    <>
      <StateCard phase={phase} onConnect={openForm} />
      <LocationGroup onConnect={openForm} />
      {account && (
        <AccountGroup account={account} signedIn={phase !== 'reconnect'} />
      )}
    </>,
  );
}
