import { useEffect } from 'react';
import { useDraft } from '../queries/drafts';
import { useForm } from './useForm';

/** `useForm` that keeps what is typed as the draft `name`, until a submit succeeds. */
export function useDraftForm(name, schema, defaults) {
  const [draft, setDraft] = useDraft(name);
  const form = useForm(schema, { defaultValues: { ...defaults, ...draft } });
  const { subscribe } = form;

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => setDraft({ ...values }) }),
    [subscribe, setDraft],
  );

  const submit = (send) =>
    form.submit(async (values) => {
      setDraft({ ...form.getValues() });
      await send(values);
      setDraft(null);
    });

  return { ...form, submit };
}
