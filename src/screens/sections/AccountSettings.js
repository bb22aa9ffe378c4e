import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { Section } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { Row, RowGroup } from '../../components/Rows.js';
import { ROUTES } from '../../constants/routes.js';
import { selectIsSignedIn, selectUser } from '../../store/account.js';
import { selectSyncStatus, syncRetried } from '../../store/sync.js';
import { SignInAgainNotice } from './notices.js';
import { SignOut } from './SignOut.js';

export function AccountSettings() {
  const dispatch = useDispatch();
  const { navigate } = useNavigation();
  const user = useSelector(selectUser);
  const isSignedIn = useSelector(selectIsSignedIn);
  const status = useSelector(selectSyncStatus);
  return (
    <Section title="Account">
      <SignInAgainNotice />
      {user ? (
        <RowGroup>
          <Row icon="account-circle-outline" title={user.email} />
          <Row icon="cloud-outline" title="Sync" detail={status} onPress={() => dispatch(syncRetried())}>
            <Icon name="refresh" tone="muted" />
          </Row>
          <SignOut trigger={(ask) => <Row icon="logout" title="Sign out" onPress={ask} />} />
          {isSignedIn && (
            <Row
              icon="trash-can-outline"
              tone="danger"
              title="Delete account"
              onPress={() => navigate(ROUTES.deleteAccount)}
            />
          )}
        </RowGroup>
      ) : (
        <RowGroup>
          <Row icon="account-circle-outline" title="Guest" detail={status} />
          <Row
            icon="cloud-upload-outline"
            title="Create account"
            detail="Back up and sync what you have"
            onPress={() => navigate(ROUTES.signIn, { mode: 'create' })}
          />
          <Row icon="login" title="Sign in" onPress={() => navigate(ROUTES.signIn)} />
          <SignOut
            trigger={(ask) => (
              <Row icon="trash-can-outline" tone="danger" title="Erase this phone’s data" onPress={ask} />
            )}
          />
        </RowGroup>
      )}
    </Section>
  );
}
