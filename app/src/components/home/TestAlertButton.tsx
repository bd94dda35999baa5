import { useState } from 'react';
import { sendTestPush, useHouseholdDispatch } from '../../store';
import { ActionButton, showFailure } from '../common';

export function TestAlertButton() {
  const dispatch = useHouseholdDispatch();
  const [isSending, setSending] = useState(false);

  async function send() {
    setSending(true);
    await dispatch(sendTestPush()).catch(error =>
      showFailure('Could not send a test', error),
    );
    setSending(false);
  }

  return (
    <ActionButton
      kind="link"
      icon="campaign"
      label="Send a test"
      busy={isSending}
      onPress={send}
    />
  );
}
