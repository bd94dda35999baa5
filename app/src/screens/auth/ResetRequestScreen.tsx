import { resetRequestSchema } from '@sensor-alert/contract';
import { useState } from 'react';
import {
  ActionButton,
  Banner,
  FormFailure,
  FormField,
  HeroSheet,
} from '../../components/common';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import type { ScreenProps } from '../../navigation/types';
import { requestPasswordReset, useHouseholdDispatch } from '../../store';

export function ResetRequestScreen({
  navigation,
}: ScreenProps<'ResetRequest'>) {
  const dispatch = useHouseholdDispatch();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const { control, submit, busy, failure } = useCheckedForm(
    resetRequestSchema,
    { email: '' },
    async ({ email }) => {
      setSentTo(null);
      await dispatch(requestPasswordReset(email));
      setSentTo(email);
    },
  );

  return (
    <HeroSheet
      icon="lock-reset"
      title="Forgot password"
      subtitle="Get a link by email to choose a new one"
    >
      <FormField
        control={control}
        name="email"
        label="Email"
        kind="email"
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <FormFailure message={failure} />
      {sentTo && (
        <Banner
          tone="action"
          icon="mark-email-read"
          title="Check your email"
          detail={`If ${sentTo} has an account, a link is on its way. It works once, for an hour.`}
        />
      )}
      <ActionButton label="Send reset link" busy={busy} onPress={submit} />
      <ActionButton
        kind="link"
        label="Back to Sign in"
        onPress={() => navigation.popTo('SignIn')}
      />
    </HeroSheet>
  );
}
