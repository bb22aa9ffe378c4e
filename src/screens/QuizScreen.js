import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../components/AppText.js';
import { Button } from '../components/Button.js';
import { Stack } from '../components/Layout.js';
import { ErrorNotice, Notice } from '../components/Notice.js';
import { ConfirmLeaving } from '../components/overlays/Confirm.js';
import { Footer, Page, Scroller, TopBar } from '../components/Page.js';
import { QUESTIONS } from '../components/quiz/questions.js';
import { QuizProgress } from '../components/quiz/QuizProgress.js';
import { ROUTES } from '../constants/routes.js';
import { useQuiz } from '../hooks/useQuiz.js';
import { selectUser } from '../store/account.js';
import { selectIndex } from '../store/catalogue.js';
import { selectInsider } from '../store/plans.js';
import { selectProfileWait, syncRetried } from '../store/sync.js';
import { IndexGate, Waiting } from './sections/gates.js';
import { SignInAgainNotice } from './sections/notices.js';
import { SignOut } from './sections/SignOut.js';

export function QuizScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const quiz = useQuiz(QUESTIONS, route.params?.field);
  const index = useSelector(selectIndex);
  const insider = useSelector(selectInsider);
  const wait = useSelector(selectProfileWait);
  const isRoot = Boolean(useSelector(selectUser)) && quiz.isFirstTime;
  const [tappedLock, setTappedLock] = useState({});
  const { field, title, hint, locked, Answers } = QUESTIONS[quiz.step];
  const subject = tappedLock[field] ?? locked;

  return (
    <Page>
      <TopBar
        onBack={quiz.previous ?? (isRoot ? null : undefined)}
        lead={!wait && <QuizProgress index={quiz.step} count={QUESTIONS.length} />}
      >
        {isRoot && quiz.step === 0 && (
          <SignOut trigger={(ask) => <Button kind="quiet" label="Sign out" onPress={ask} />} />
        )}
        {!quiz.isFirstTime && !quiz.isLast && <Button kind="quiet" label="Save" onPress={quiz.save} />}
      </TopBar>
      {isRoot && <SignInAgainNotice listed />}
      {wait ? (
        <Waiting what="your profile" error={wait.error} onRetry={() => dispatch(syncRetried())} />
      ) : (
        <IndexGate what="the questions">
          <Scroller key={field}>
            <Stack gap="sm">
              <AppText variant="question" role="heading">
                {title}
              </AppText>
              <AppText tone="muted">{hint}</AppText>
            </Stack>
            <Answers
              index={index}
              insider={insider}
              answers={quiz.answers}
              value={quiz.answers[field]}
              onChange={quiz.answer}
              onLocked={(name) => setTappedLock({ [field]: name })}
            />
          </Scroller>
          <Footer>
            {locked && !insider && (
              <Notice
                role="status"
                tone="paid"
                icon="lock"
                text={`${subject} comes with Insider.`}
                action={{
                  label: 'See plans',
                  onPress: () => navigation.navigate(ROUTES.plans, { plan: 'insider', subject }),
                }}
              />
            )}
            <ErrorNotice error={quiz.error} />
            <Button
              label={quiz.isLast ? 'Save profile' : 'Next'}
              busy={quiz.busy}
              disabled={!quiz.isSettled}
              onPress={quiz.isLast ? quiz.save : quiz.next}
            />
          </Footer>
        </IndexGate>
      )}
      <ConfirmLeaving guard={quiz.guard} />
    </Page>
  );
}
