import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type Day, daysBetween, seasonOf } from '../domain/leagueDay';

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "Jun 19", with the year when it is not the year of `today`. */
export function shortDate(day: Day, today: Day = day): string {
    return format(parseISO(day), seasonOf(day) === seasonOf(today) ? 'MMM d' : 'MMM d, yyyy');
}

/** "June 19". */
export function longDate(day: Day): string {
    return format(parseISO(day), 'MMMM d');
}

/** "Fri, Jun 19". */
export function weekdayAndDate(day: Day): string {
    return format(parseISO(day), 'EEE, MMM d');
}

/** "Today", "Tomorrow" or "Sunday". */
export function dayName(day: Day, today: Day): string {
    return NEAR_DAYS[daysBetween(today, day)] ?? format(parseISO(day), 'EEEE');
}

/** "7:10 PM" in the phone's zone, with the weekday when the phone's date at that moment is not `day`. */
export function localTime(moment: string, day: Day): string {
    const date = parseISO(moment);
    return format(date, format(date, 'yyyy-MM-dd') === day ? 'h:mm a' : 'EEE h:mm a');
}

/** "Jun 18, 7:10 PM" in the phone's zone. */
export function localDateAndTime(moment: string): string {
    return format(parseISO(moment), 'MMM d, h:mm a');
}
