import { act, screen } from '@testing-library/react-native';
import { navigator } from '../../src/navigation/openTag';
import { openTab, phone, server, tap } from '../support/phone';

export const HIDDEN_TOO = { includeHiddenElements: true };

export const rowOf = (name: string) =>
  screen.findByRole('button', { name: new RegExp(`^${name}, `) });

export async function openDetail(name: string) {
  await openTab('Devices');
  await tap(new RegExp(`^${name}, `));
  await screen.findByRole('heading', { name });
}

export const goBack = () => act(async () => navigator.goBack());

/** Signed in, on the page of the household's one tag. */
export async function onBackDoor(tagOptions = {}) {
  const account = await server.createAccount();
  const door = await account.fitTag('Back door', tagOptions);
  await phone.signIn(account);
  await openDetail('Back door');
  return { account, door };
}

export const fitTags = (account, count: number) =>
  Promise.all(
    Array.from({ length: count }, (_, index) =>
      account.fitTag(`Window ${index}`),
    ),
  );

export async function logOutFromProfile() {
  await openTab('Profile');
  await tap('Log out');
  await tap('Yes, log out');
  await screen.findByRole('button', { name: 'Sign in' });
}
