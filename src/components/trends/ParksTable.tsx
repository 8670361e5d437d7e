import type { ReactNode } from 'react';
import { NEUTRAL_RUN_FACTOR, type Park, PARK_FACTOR_SOURCE, PARKS } from '../../domain/parks';
import { TEAMS } from '../../domain/teams';
import { multiplierText } from '../../utils/formatNumbers';
import { AppText, Caption } from '../common/AppText';
import { Panel } from '../common/Panel';
import { RankedLine } from './RankedLine';

const ROOF_TYPES: Record<Park['roofType'], string> = { open: 'Open air', retractable: 'Retractable roof', dome: 'Dome' };

const MOST_RUNS_FIRST = [...PARKS].sort((a, b) => b.runFactor - a.runFactor);

export function ParksTable(): ReactNode {
    return (
        <Panel title="Run factors">
            <Caption>{NEUTRAL_RUN_FACTOR} is an average park. A higher factor means more runs, and a lower no-run score.</Caption>
            {MOST_RUNS_FIRST.map(({ venueId, name, runFactor, roofType }) => {
                const team = TEAMS.find((one) => one.venueId === venueId);
                return (
                    team && (
                        <RankedLine
                            key={venueId}
                            rank={1 + MOST_RUNS_FIRST.findIndex((park) => park.runFactor === runFactor)}
                            team={team}
                            name={name}
                            detail={ROOF_TYPES[roofType]}
                            spokenFigures={`run factor ${runFactor}, ${multiplierText(runFactor)} runs`}
                            figuresWidth={68}
                        >
                            <AppText bold>{runFactor}</AppText>
                            <Caption>{multiplierText(runFactor)}</Caption>
                        </RankedLine>
                    )
                );
            })}
            <Caption>{PARK_FACTOR_SOURCE}</Caption>
        </Panel>
    );
}
