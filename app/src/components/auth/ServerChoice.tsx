import { useState } from 'react';
import * as z from 'zod/mini';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { pageOrigin } from '../../services/deviceInfo';
import {
  serverChosen,
  useHouseholdDispatch,
  useHouseholdState,
} from '../../store';
import { serverAddressField } from '../../utils/serverAddress';
import { ActionButton, BottomSheet, FormField, MenuRow } from '../common';

const schema = z.object({ address: serverAddressField });

interface ServerSheetProps {
  serverUrl: string;
  onClose: () => void;
}

function ServerSheet({ serverUrl, onClose }: ServerSheetProps) {
  const dispatch = useHouseholdDispatch();
  const { control, submit } = useCheckedForm(
    schema,
    { address: serverUrl },
    ({ address }) => {
      dispatch(serverChosen(address));
      onClose();
    },
  );
  return (
    <BottomSheet visible title="Your server" onClose={onClose}>
      <FormField
        control={control}
        name="address"
        label="Server address"
        kind="url"
        hint="The server prints its address when it starts"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submit}
      />
      <ActionButton label="Use this server" onPress={submit} />
    </BottomSheet>
  );
}

/** A browser has no choice: it talks to the server that the page came from. */
export function ServerChoice() {
  const serverUrl = useHouseholdState(state => state.session.serverUrl);
  const [isEditing, setEditing] = useState(false);
  if (pageOrigin) {
    return null;
  }
  return (
    <>
      <MenuRow
        icon="dns"
        label="Server"
        detail={serverUrl}
        leadsOn
        onPress={() => setEditing(true)}
      />
      {isEditing && (
        <ServerSheet serverUrl={serverUrl} onClose={() => setEditing(false)} />
      )}
    </>
  );
}
