import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useAction } from './useAction.js';
import { useLeaveGuard } from './useLeaveGuard.js';

/** A form that validates, stores, and only then closes. A failure leaves what was typed in place. */
export function useRecordForm({ schema, defaultValues, save, remove, isDraft = false }) {
  const form = useForm({ resolver: yupResolver(schema), defaultValues });
  const guard = useLeaveGuard(form.formState.isDirty || isDraft);
  const action = useAction(async (work) => {
    await work();
    guard.leave();
  });
  return {
    form,
    guard,
    busy: action.busy,
    error: action.error,
    closeAfter: action.run,
    submit: form.handleSubmit((values) => action.run(() => save(values))),
    remove: () => action.run(remove),
    change(values) {
      for (const [name, value] of Object.entries(values)) form.setValue(name, value, { shouldDirty: true });
      if (form.formState.isSubmitted) form.trigger();
    },
  };
}
