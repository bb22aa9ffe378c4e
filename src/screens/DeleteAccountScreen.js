import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../components/AppText.js';
import { Button } from '../components/Button.js';
import { PasswordField } from '../components/forms/TextField.js';
import { Stack } from '../components/Layout.js';
import { ErrorNotice, Notice } from '../components/Notice.js';
import { Footer, Page, Scroller, TopBar } from '../components/Page.js';
import { useAction } from '../hooks/useAction.js';
import { useHandOff } from '../hooks/useHandOff.js';
import { selectUser } from '../store/account.js';
import { deleteAccount } from '../store/signIn.js';
import { accountSchemas } from '../utils/forms.js';

export function DeleteAccountScreen() {
  const dispatch = useDispatch();
  const { manageSubscriptions } = useHandOff();
  const { email } = useSelector(selectUser);
  const form = useForm({ resolver: yupResolver(accountSchemas.confirm), defaultValues: { password: '' } });
  const { busy, error, run } = useAction(({ password }) => dispatch(deleteAccount(password)));

  return (
    <Page>
      <TopBar />
      <Scroller>
        <Stack>
          <AppText variant="question" role="heading">
            Delete your account?
          </AppText>
          <AppText tone="soft">
            {`This removes ${email} with its profile, saved places, trips, expenses, journal and photos, from our server and this phone. It can’t be undone.`}
          </AppText>
          <Notice
            tone="paid"
            icon="credit-card-outline"
            text="Subscriptions are cancelled in the store. Deleting your account doesn’t stop them."
            action={{ label: 'Open store', onPress: manageSubscriptions }}
          />
        </Stack>
        <PasswordField control={form.control} hint="To confirm that it’s you." />
      </Scroller>
      <Footer>
        <ErrorNotice error={error} />
        <Button
          kind="danger"
          label="Delete my account for good"
          busy={busy}
          onPress={form.handleSubmit(run)}
        />
      </Footer>
    </Page>
  );
}
