import { starterFirstInnings } from './firstInningRecords';
import { type Game, starterIdsOf, teamIdsOf } from './game';
import { letsWeatherIn, NEUTRAL_RUN_FACTOR, parkOf, type Roof, roofOf } from './parks';
import { type Pitcher, type PitcherStats, pitchingRates } from './pitchers';
import { bySide, type Sides } from './sides';
import { type SeasonFigures, type TeamSplits, unrankedSplits } from './teamSplits';
import { firstPitchOf, forecastFor, type Weather } from './weather';
import { type Wind, windAt } from './wind';

/** Everything behind one game's score and its breakdown. */
export interface GameInputs {
    starterIds: Sides<number | null>;
    /** Null for a starter who is not announced, or whose stats could not be loaded. */
    starters: Sides<PitcherStats | null>;
    teams: Sides<TeamSplits>;
    /** False when the request for team batting failed with nothing cached. */
    battingLoaded: boolean;
    leagueFirstInningRate: number | null;
    runFactor: number;
    roof: Roof;
    /** The forecast for first pitch. Null when there is none, or the roof keeps it out. */
    weather: Weather | null;
    wind: Wind | null;
}

/** What the feeds have given for one day. */
export interface DayFigures {
    slate: Game[];
    season: SeasonFigures;
    league: TeamSplits[];
    leagueFirstInningRate: number | null;
    starters: { pitchers: Pitcher[]; fetchedAt: string } | null;
    forecasts: Weather[];
}

function starterStats(playerId: number | null, { starters, season }: DayFigures): PitcherStats | null {
    const pitcher = starters?.pitchers.find((one) => one.playerId === playerId);
    if (!starters || !pitcher) return null;
    return {
        ...pitcher,
        ...pitchingRates(pitcher.line),
        season: season.season,
        firstInnings: season.halves && starterFirstInnings(pitcher.playerId, season.halves),
        fetchedAt: starters.fetchedAt,
    };
}

function teamSplits(teamId: number, { league, season }: DayFigures): TeamSplits {
    return league.find((team) => team.teamId === teamId) ?? unrankedSplits(teamId, season);
}

export function gatherInputs(game: Game, figures: DayFigures): GameInputs {
    const starterIds = starterIdsOf(game);
    const roof = roofOf(game);
    const firstPitch = letsWeatherIn(roof) ? firstPitchOf(game, figures.slate) : null;
    const weather = firstPitch && forecastFor(firstPitch, figures.forecasts);
    return {
        starterIds,
        starters: bySide((side) => starterStats(starterIds[side], figures)),
        teams: bySide((side) => teamSplits(teamIdsOf(game)[side], figures)),
        battingLoaded: figures.season.batting !== null,
        leagueFirstInningRate: figures.leagueFirstInningRate,
        runFactor: parkOf(game)?.runFactor ?? NEUTRAL_RUN_FACTOR,
        roof,
        weather,
        wind: firstPitch && weather && windAt(firstPitch.park, weather),
    };
}
