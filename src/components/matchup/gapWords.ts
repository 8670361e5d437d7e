import type { Game } from '../../domain/game';
import type { GameInputs } from '../../domain/gameInputs';
import type { Gap } from '../../domain/gaps';
import { LEAGUE_AVERAGE, MIN_GAMES, MIN_INNINGS } from '../../domain/halfFigures';
import type { Side } from '../../domain/sides';
import { teamsOf } from '../../domain/teams';
import { longDate } from '../../utils/formatDates';
import { figure, opsText, percent } from '../../utils/formatNumbers';
import { PITCHER_TBD } from '../slate/gameWords';

const AVERAGE_STARTER = `${figure(LEAGUE_AVERAGE.era, 2)} ERA, ${figure(LEAGUE_AVERAGE.whip, 2)} WHIP`;
const AVERAGE_OPS = `${opsText(LEAGUE_AVERAGE.ops)} OPS`;
const AVERAGE_RATE = `${percent(LEAGUE_AVERAGE.firstInningRate)} first-inning rate`;
const SCORED_AS_TBD = `scored as “${PITCHER_TBD}”, on league averages (${AVERAGE_STARTER}).`;

/** What is missing, and what stood in for it. */
export function gapText(gap: Gap, game: Game, inputs: GameInputs): string {
    const club = (side: Side): string => teamsOf(game)[side].shortName;
    const starter = (side: Side): string => inputs.starters[side]?.name ?? game.pitcherNames[side] ?? `the ${club(side)} starter`;
    switch (gap.kind) {
        case 'starterUnannounced':
            return `The ${club(gap.side)} have not named a starter. He is ${SCORED_AS_TBD}`;
        case 'starterFewInnings':
            return `${starter(gap.side)} has pitched under ${MIN_INNINGS} innings this season. He is ${SCORED_AS_TBD}`;
        case 'starterNotLoaded':
            return `The stats for ${starter(gap.side)} could not be loaded. League averages stand in (${AVERAGE_STARTER}).`;
        case 'teamFewGames':
            return `The ${club(gap.side)} have played under ${MIN_GAMES} games. League averages stand in (${AVERAGE_OPS}, ${AVERAGE_RATE}).`;
        case 'battingNotLoaded':
            return `Team batting could not be loaded. A ${AVERAGE_OPS} stands in.`;
        case 'firstInningsNotLoaded':
            return `The season’s first innings could not be loaded. A ${AVERAGE_RATE} stands in.`;
        case 'oldStats':
            return `The stats are those of ${longDate(gap.statsDay)}. Newer ones have not been loaded.`;
    }
}
