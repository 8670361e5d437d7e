import type { ReactNode } from 'react';
import type { ScoredMatchup } from '../../domain/matchup';
import { dotted } from '../../utils/joinParts';
import { Caption } from '../common/AppText';
import { Notice } from '../common/Notice';
import { gapText } from './gapWords';
import { missingWeatherNote } from './weatherWords';

/** All that a reader should know before trusting the score. Free users see it too. */
export function ScoreCaveats({ game, analysis: { inputs, prediction, takenAfterFirstPitch } }: ScoredMatchup): ReactNode {
    const notes = dotted(takenAfterFirstPitch && 'Worked out after first pitch', missingWeatherNote(inputs));
    return (
        <>
            {!prediction.complete && (
                <Notice title="This score is incomplete" lines={prediction.gaps.map((gap) => gapText(gap, game, inputs))} />
            )}
            {notes !== '' && <Caption align="center">{notes}</Caption>}
        </>
    );
}
