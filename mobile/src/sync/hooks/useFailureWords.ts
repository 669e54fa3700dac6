import { useTranslation } from 'react-i18next';
import type { SyncFailure } from '../domain/status';

export function useFailureWords(): (failure: SyncFailure) => string {
  const { t } = useTranslation();
  return (failure) => {
    switch (failure) {
      case 'notFound':
        return t('sync.failures.badAnswer');
      case 'conflict':
      case 'reset':
      case 'internal':
        return t('sync.failures.unavailable');
      default:
        return t(`sync.failures.${failure}`);
    }
  };
}
