import { Client } from './client';
import { until } from './waiting';

/** Waits for a starting demo, and signs in as it says. */
export async function signInToDemo(demo) {
  await until('the demo', () => demo.stdout.includes('Back door'));
  const [, url, email, password] =
    /(http:\/\/127\.0\.0\.1:\d+).*as (\S+) with the password ([^,]+)/s.exec(
      demo.stdout,
    );
  const server = Object.assign(new Client(), { url });
  return server.signIn(email, 'Phone', password);
}
