import { type Day, seasonOf } from './leagueDay';

/** The league's plan for a season. A date is null until it is published. */
export interface SeasonCalendar {
    springStart: Day | null;
    openingDay: Day | null;
}

const OFF_SEASON_STARTS = '11-01';

/** The season whose calendar matters on a day without games: from November on, the next one. */
export function comingSeason(day: Day): number {
    const season = seasonOf(day);
    return day >= `${season}-${OFF_SEASON_STARTS}` ? season + 1 : season;
}

/** The calendar's dates that are still to come. */
export function datesAfter(day: Day, { springStart, openingDay }: SeasonCalendar): SeasonCalendar {
    const ifAhead = (date: Day | null): Day | null => (date !== null && date > day ? date : null);
    return { springStart: ifAhead(springStart), openingDay: ifAhead(openingDay) };
}
