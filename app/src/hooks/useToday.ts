import { startOfDay } from 'date-fns/startOfDay';
import { useClock } from './useClock';

/** Local midnight, so that "Today" turns into "Yesterday" on a screen left open. */
export const useToday = () => useClock(now => startOfDay(now).getTime());
