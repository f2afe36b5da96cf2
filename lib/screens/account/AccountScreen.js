import {useEffect} from 'react';

import {Screen} from '../../components';
import {useAccountStore} from '../../stores';
import AccountDetails from './AccountDetails';
import SignIn from './SignIn';

export default function AccountScreen() {
  const {account, refreshAccount} = useAccountStore();

  useEffect(() => {
    refreshAccount();
  }, [refreshAccount]);

  return (
    <Screen title="Account">
      {account ? <AccountDetails account={account} /> : <SignIn />}
    </Screen>
  );
}
