import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type * as z from 'zod/mini';
import { toFailure } from '../api';

/** A form checked by a schema. If `send` rejects, `failure` says why and the typed text stays. */
export function useCheckedForm<Typed extends FieldValues, Checked>(
  schema: z.ZodMiniType<Checked, Typed>,
  defaultValues: DefaultValues<Typed>,
  send: (values: Checked) => unknown,
) {
  const form = useForm<Typed, unknown, Checked>({
    resolver: standardSchemaResolver(schema),
    defaultValues,
  });
  const [failure, setFailure] = useState<string | null>(null);
  const isSending = useRef(false);

  async function submit() {
    // The keyboard's Enter key is not disabled with the button.
    if (isSending.current) {
      return;
    }
    isSending.current = true;
    setFailure(null);
    await form
      .handleSubmit(send)()
      .catch(error => setFailure(toFailure(error).message));
    isSending.current = false;
  }

  return { ...form, submit, failure, busy: form.formState.isSubmitting };
}
