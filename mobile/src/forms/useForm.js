import { checkInput } from '@doorstep/core/fields';
import { useState } from 'react';
import { get, set, useForm as useHookForm } from 'react-hook-form';
import { config } from 'zod';
import { i18n } from '../i18n';
import { ApiError } from '../services/api';

// zod tries to compile a schema that is used often, with an eval that the web app's security policy forbids.
config({ jitless: true });

const resolverFor = (schema) => (typed) => {
  const { value, refusals } = checkInput(schema, typed);
  if (!refusals) return { values: value, errors: {} };
  const errors = {};
  for (const refusal of refusals) {
    const { code, message, field = 'root' } = refusal.describe(i18n.language);
    if (!get(errors, field)) set(errors, field, { type: code, message });
  }
  return { values: {}, errors };
};

/**
 * react-hook-form, checked by one of core's inputs, so that the form and the server say the same thing.
 * `submit(send)` makes a press handler. A refusal from `send` that names one of the form's fields shows beside that
 * field. Any other becomes `failure`. Either way, what was typed stays.
 */
export function useForm(schema, options) {
  const form = useHookForm({ ...options, resolver: resolverFor(schema) });
  const [failure, setFailure] = useState(null);

  const submit = (send) =>
    form.handleSubmit(async (values) => {
      setFailure(null);
      try {
        await send(values);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        const isOnForm = error.field && get(form.getValues(), error.field) !== undefined;
        if (isOnForm) form.setError(error.field, { type: error.code, message: error.message }, { shouldFocus: true });
        else setFailure(error);
      }
    });

  return { ...form, submit, failure, busy: form.formState.isSubmitting };
}
