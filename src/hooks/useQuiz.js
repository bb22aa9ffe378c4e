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

const UNANSWERED = { pace: null, budget: null, categoryIds: [], interestIds: [], company: 50, skills: {} };

export function useQuiz(questions, firstField) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { locale } = useServices();
  const profile = useSelector(selectProfile);
  const { cities } = useSelector(selectIndex);
  const [step, setStep] = useState(
    Math.max(
      0,
      questions.findIndex(({ field }) => field === firstField),
    ),
  );
  const defaultValues = Object.fromEntries(
    questions.map(({ field }) => [field, (profile ?? UNANSWERED)[field]]),
  );
  const form = useForm({ resolver: yupResolver(quizSchema), defaultValues });
  const answers = useWatch({ control: form.control });
  const guard = useLeaveGuard(form.formState.isDirty && Boolean(profile));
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
    if (Platform.OS !== 'android' || step === 0) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (navigation.isFocused()) setStep(step - 1);
      return navigation.isFocused();
    });
    return () => subscription.remove();
  }, [navigation, step]);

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
    previous: () => setStep(step - 1),
    async next() {
      if (!(await form.trigger(field))) return;
      if (isLast) await saving.run();
      else setStep(step + 1);
    },
  };
}
