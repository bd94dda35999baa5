/** Names a phone to the server. It is no secret: it works only with its session. */
export const makePushToken = () =>
  Array.from({ length: 4 }, () => Math.random().toString(36).slice(2)).join('');
