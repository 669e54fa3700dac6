import {
  changePasswordRequestSchema,
  passwordProofSchema,
} from '@inktally/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { changePassword, deleteAccount, replaceRecoveryCode } from '../api';
import type { Account } from '../types';
import { AccountTaskRow } from './AccountTaskRow';

interface Props {
  account: Account;
  signedIn: boolean;
}

export function AccountGroup({ account, signedIn }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup title={t('sync.account')}>
      <Row
        icon="person-outline"
        tint="good"
        label={account.accountLabel}
        detail={account.serverUrl}
      />
      {signedIn && (
        <>
          <AccountTaskRow
            task="changePassword"
            icon="lock-closed-outline"
            schema={changePasswordRequestSchema}
            fields={{ password: 'password', newPassword: 'newPassword' }}
            call={changePassword}
          />
          <AccountTaskRow
            task="replaceCode"
            icon="key-outline"
            schema={passwordProofSchema}
            fields={{ password: 'password' }}
            call={replaceRecoveryCode}
          />
          <AccountTaskRow
            destructive
            task="deleteAccount"
            icon="trash-outline"
            schema={passwordProofSchema}
            fields={{ password: 'password' }}
            call={deleteAccount}
          />
        </>
      )}
    </RowGroup>
  );
}
