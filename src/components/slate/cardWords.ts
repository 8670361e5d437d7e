import { fairOdds } from '../../domain/fairPrice';
import { hasBegun } from '../../domain/game';
import type { Matchup } from '../../domain/matchup';
import type { OddsFormat } from '../../domain/odds';
import { teamsOf } from '../../domain/teams';
import type { Wager } from '../../domain/wager';
import { oddsText, percent } from '../../utils/formatNumbers';
import { spoken } from '../../utils/joinParts';
import { BAND_NAMES } from '../common/Tag';
import { firstInningText, isInPlay, runsText, starterText, statusText, warningsOf } from './gameWords';

export function chanceText(chance: number, format: OddsFormat): string {
    return `Chance ${percent(chance)} · fair ${oddsText(fairOdds('NRFI', chance), format)}`;
}

export function ownWagersText([first, ...others]: Wager[], format: OddsFormat): string | null {
    if (!first) return null;
    return others.length > 0 ? `Your ${others.length + 1} wagers` : `Your ${first.pick} ${oddsText(first.oddsAmerican, format)}`;
}

/** A card as one sentence, for a screen reader. */
export function matchupSentence(matchup: Matchup): string {
    const { game, analysis } = matchup;
    const { away, home } = teamsOf(game);
    return spoken(
        `${away.shortName} at ${home.shortName}`,
        analysis && `no-run score ${analysis.prediction.score}%, ${BAND_NAMES[analysis.prediction.band]}`,
        ...warningsOf(matchup),
        isInPlay(game) && 'Live',
        statusText(game),
        firstInningText(game),
        hasBegun(game) && `first inning ${runsText(game, 'away')} to ${runsText(game, 'home')}`,
        `${starterText(matchup, 'away')} against ${starterText(matchup, 'home')}`
    );
}
