import {
  findFocusedRoute,
  type LinkingOptions,
} from '@react-navigation/native';
import type { StackParams, TabParams } from './types';

/** The tab that Back leads to after a reload, and the params that a screen cannot do without. */
const PLACES = new Map<string, [keyof TabParams, ...string[]]>([
  ['Devices', ['Devices']],
  ['FloorPlans', ['FloorPlans']],
  ['Profile', ['Profile']],
  ['OffPeriods', ['Home']],
  ['OffPeriod', ['Home', 'periodId']],
  ['AddTag', ['Devices']],
  ['TagDetail', ['Devices', 'tagId']],
  ['TagHistory', ['Devices', 'tagId']],
  ['FloorPlan', ['FloorPlans', 'planId']],
  ['ChangePassword', ['Profile']],
  ['About', ['Profile']],
]);

/** The screen goes in the query, because paths such as /tags belong to the API. */
export const linking: LinkingOptions<StackParams> = {
  prefixes: [],

  getPathFromState(state) {
    const route = findFocusedRoute(state);
    const params = Object.entries(route?.params ?? {}).filter(
      ([, value]) => typeof value === 'string',
    );
    return route && PLACES.has(route.name)
      ? `/?${new URLSearchParams([['screen', route.name], ...params])}`
      : '/';
  },

  getStateFromPath(path) {
    const { screen = '', ...params } = Object.fromEntries(
      new URL(path, location.origin).searchParams,
    );
    const [tab, ...required] = PLACES.get(screen) ?? [];
    const tabs = { name: 'Tabs', state: { routes: [{ name: tab ?? 'Home' }] } };
    const isOverTab =
      tab && tab !== screen && required.every(key => params[key]);
    return { routes: isOverTab ? [tabs, { name: screen, params }] : [tabs] };
  },
};
