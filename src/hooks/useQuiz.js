import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { BackHandler, Platform } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectIndex } from '../store/catalogue.js';
import { saveProfile, selectProfile } from '../store/records.js';
import { quizSchema } from '../utils/forms.js';
import { guessCurrency } from '../utils/money.js';
import { useAction } from './useAction.js';
import { useLeaveGuard } from './useLeaveGuard.js';
import { useServices } from './useServices.js';

const DOUBLE_TAP_MS = 300;
const UNANSWERED = { pace: null, budget: null, categoryIds: [], interestIds: [], company: 50, skills: {} };

export function useQuiz(questions, firstField) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { locale } = useServices();
  const profile = useSelector(selectProfile);
  const { cities } = useSelector(selectIndex);
  const firstStep = firstField ? questions.findIndex(({ field }) => field === firstField) : 0;
  const [step, setStep] = useState(firstStep);
  const [settledStep, setSettledStep] = useState(step);
  const defaultValues = Object.fromEntries(
    questions.map(({ field }) => [field, (profile ?? UNANSWERED)[field]]),
  );
  const form = useForm({ resolver: yupResolver(quizSchema), defaultValues });
  const answers = useWatch({ control: form.control });
  const guard = useLeaveGuard(form.formState.isDirty);
  const { field } = questions[step];
  const isLast = step === questions.length - 1;

  // A first profile closes the quiz by itself, as the navigator swaps its screens.
  const saving = useAction(async () => {
    await dispatch(
      saveProfile({
        ...form.getValues(),
        homeCurrency: profile?.homeCurrency ?? guessCurrency(locale(), cities),
      }),
    );
    if (profile) guard.leave();
  });

  useEffect(() => {
    const timer = setTimeout(() => setSettledStep(step), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [step]);

  useEffect(() => {
    if (Platform.OS !== 'android' || step === firstStep) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (navigation.isFocused()) setStep(step - 1);
      return navigation.isFocused();
    });
    return () => subscription.remove();
  }, [firstStep, navigation, step]);

  return {
    step,
    isLast,
    answers,
    guard,
    isFirstTime: !profile,
    busy: saving.busy,
    error: form.formState.errors[field]?.message ?? saving.error,
    answer: (value) =>
      form.setValue(field, value, {
        shouldDirty: true,
        shouldValidate: Boolean(form.formState.errors[field]),
      }),
    /** Until then Next takes no tap, or a double tap would skip a question. */
    isSettled: settledStep === step,
    previous: step > firstStep ? () => setStep(step - 1) : undefined,
    save: form.handleSubmit(saving.run, (errors) =>
      setStep(questions.findIndex((question) => errors[question.field])),
    ),
    async next() {
      if (await form.trigger(field)) setStep(step + 1);
    },
  };
}
