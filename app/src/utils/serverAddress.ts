import * as z from 'zod/mini';

// Not `URL`: React Native's version neither validates nor normalises.
const ADDRESS =
  /^(?:(https?):\/\/)?([a-z\d][a-z\d.-]*|\[[a-f\d:]+\])(:\d{1,5})?(\/[^\s?#]*)?$/i;
const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

function readAddress(typed: string) {
  const [, scheme, name, port = '', path = ''] =
    ADDRESS.exec(typed.trim()) ?? [];
  if (!name) {
    return null;
  }
  const host = name.toLowerCase();
  const isLoopback = LOOPBACK.test(host);
  const protocol = scheme?.toLowerCase() ?? (isLoopback ? 'http' : 'https');
  return {
    url: `${protocol}://${host}${port}${path.replace(/\/+$/, '')}`,
    isPrivate: protocol === 'https' || isLoopback,
  };
}

export const serverAddressField = z.pipe(
  z.string().check(
    z.refine(
      typed => readAddress(typed) !== null,
      'Enter an address, like https://alerts.example.com',
    ),
    z.refine(
      typed => readAddress(typed)?.isPrivate !== false,
      'Use an https:// address, so that your password stays private',
    ),
  ),
  z.transform(typed => readAddress(typed)?.url ?? typed),
);
