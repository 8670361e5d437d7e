import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

/** A date on the league's calendar, as YYYY-MM-DD. Days compare and sort as text. */
export type Day = string;

/** A month, as YYYY-MM. */
export type Month = string;

// Late enough for the last game on the west coast to be over.
const DAY_TURNS_AT_UTC_HOUR = 10;
const DAYS_BACK = 7;
const DAYS_AHEAD = 2;
const SEASON_MONTHS = ['03', '04', '05', '06', '07', '08', '09', '10'];

function utcDayOf(time: number): Day {
    return new Date(time).toISOString().slice(0, 10);
}

export function leagueDayAt(moment: Date | string): Day {
    return utcDayOf(new Date(moment).getTime() - DAY_TURNS_AT_UTC_HOUR * millisecondsInHour);
}

export function shiftDay(day: Day, days: number): Day {
    return utcDayOf(Date.parse(day) + days * millisecondsInDay);
}

export function daysBetween(from: Day, to: Day): number {
    return (Date.parse(to) - Date.parse(from)) / millisecondsInDay;
}

/** Whether this is one of the days that the arrows reach. It can be any text, as from a link. */
export function isWithinReach(day: string, today: Day): boolean {
    const ahead = daysBetween(today, day);
    return ahead >= -DAYS_BACK && ahead <= DAYS_AHEAD && day === shiftDay(today, ahead);
}

export function seasonOf(period: Day | Month): number {
    return Number(period.slice(0, 4));
}

export function monthOf(day: Day): Month {
    return day.slice(0, 7);
}

export function lastDayOf(month: Month): Day {
    // Day 0 of the following month.
    return utcDayOf(Date.UTC(seasonOf(month), Number(month.slice(5)), 0));
}

/** The months that can hold regular-season games, up to the one that the day is in. */
export function seasonMonthsThrough(day: Day): Month[] {
    return SEASON_MONTHS.map((month) => `${seasonOf(day)}-${month}`).filter((month) => month <= monthOf(day));
}
