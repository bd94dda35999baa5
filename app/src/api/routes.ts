const part = encodeURIComponent;

export const ROUTES = {
  register: '/auth/register',
  login: '/auth/login',
  logout: '/auth/logout',
  forgot: '/auth/forgot',
  password: '/auth/password',
  me: '/me',
  mode: '/me/mode',
  offPeriods: '/me/off-periods',
  offPeriod: (id: string) => `/me/off-periods/${part(id)}`,
  tags: '/tags',
  claim: '/tags/claim',
  lookup: (id: string) => `/tags/lookup/${part(id)}`,
  tag: (id: string) => `/tags/${part(id)}`,
  tagEvents: (id: string) => `/tags/${part(id)}/events`,
  events: '/events',
  plans: '/plans',
  plan: (id: string) => `/plans/${part(id)}`,
  pushDevices: '/push/devices',
  pushDevice: (token: string) => `/push/devices/${part(token)}`,
  pushTest: '/push/test',
} as const;
