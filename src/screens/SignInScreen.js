import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../components/AppText.js';
import { Button } from '../components/Button.js';
import { PasswordField, TextField } from '../components/forms/TextField.js';
import { Stack } from '../components/Layout.js';
import { ErrorNotice, Notice } from '../components/Notice.js';
import { Footer, Page, Scroller, TopBar } from '../components/Page.js';
import { useAction } from '../hooks/useAction.js';
import { useServices } from '../hooks/useServices.js';
import { selectUser } from '../store/account.js';
import { enterAccount } from '../store/signIn.js';
import { accountSchemas, SHORTEST_PASSWORD } from '../utils/forms.js';

const MODES = {
  signIn: {
    title: 'Welcome back',
    lead: 'Sign in to bring your profile, trips and journal to this phone.',
    submit: 'Sign in',
    links: { reset: 'Forgot your password?', create: 'New here? Create an account' },
  },
  create: {
    title: 'Create your account',
    lead: 'It backs up what is on this phone, and holds any plan that you buy.',
    submit: 'Create account',
    links: { signIn: 'I already have an account' },
  },
  reset: {
    title: 'Reset your password',
    lead: 'We’ll email you a link to choose a new one.',
    submit: 'Send the link',
    links: { signIn: 'Back to signing in' },
  },
};

export function SignInScreen({ route }) {
  const dispatch = useDispatch();
  const { accounts } = useServices();
  // Set when a session has lapsed. Only that account can sign in here, since its records are on the phone.
  const held = useSelector(selectUser);
  const [mode, setMode] = useState(held ? 'signIn' : (route.params?.mode ?? 'signIn'));
  const [tried, setTried] = useState({});
  const form = useForm({
    resolver: yupResolver(accountSchemas[mode]),
    defaultValues: { email: held?.email ?? '', password: '' },
  });
  const { title, lead, submit: submitLabel, links } = MODES[mode];

  const { busy, error, run } = useAction(async (login) => {
    setTried({ mode });
    if (mode !== 'reset') return dispatch(enterAccount(mode, login));
    await accounts.sendReset(login.email);
    return setTried({ mode, sentTo: login.email });
  });
  const submit = form.handleSubmit(run);

  function switchTo(next) {
    form.clearErrors();
    setMode(next);
  }

  return (
    <Page>
      <TopBar />
      <Scroller>
        <Stack gap="sm">
          <AppText variant="question" role="heading">
            {title}
          </AppText>
          <AppText tone="muted">{lead}</AppText>
        </Stack>
        <Stack gap="gutter">
          <TextField
            control={form.control}
            name="email"
            label="Email"
            readOnly={Boolean(held)}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint={mode === 'reset' ? 'send' : 'next'}
            onSubmitEditing={mode === 'reset' ? submit : () => form.setFocus('password')}
          />
          {mode !== 'reset' && (
            <PasswordField
              control={form.control}
              isNew={mode === 'create'}
              hint={mode === 'create' && `At least ${SHORTEST_PASSWORD} characters.`}
              onSubmitEditing={submit}
            />
          )}
          <Stack gap="none">
            {Object.entries(links)
              .filter(([next]) => !held || next !== 'create')
              .map(([next, label]) => (
                <Button key={next} kind="quiet" label={label} onPress={() => switchTo(next)} />
              ))}
          </Stack>
        </Stack>
      </Scroller>
      <Footer>
        {tried.mode === mode && <ErrorNotice error={error} />}
        {tried.sentTo && (
          <Notice
            role="status"
            tone="good"
            icon="email-check-outline"
            text={`If ${tried.sentTo} has an account, a link is on its way.`}
          />
        )}
        <Button label={submitLabel} busy={busy} onPress={submit} />
      </Footer>
    </Page>
  );
}
