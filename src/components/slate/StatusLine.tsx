import type { ReactNode } from 'react';
import type { Matchup } from '../../domain/matchup';
import { Caption } from '../common/AppText';
import { Glyph } from '../common/Glyph';
import { Row } from '../common/Row';
import { Tag } from '../common/Tag';
import { FirstInningMark } from './FirstInningMark';
import { isInPlay, statusText, warningsOf } from './gameWords';

interface Props {
    matchup: Matchup;
    justify?: 'center';
}

export function StatusLine({ matchup, justify }: Props): ReactNode {
    const { game } = matchup;
    return (
        <Row wrap justify={justify}>
            {isInPlay(game) && (
                <Row gap={3}>
                    <Glyph name="circle" size={8} color="loss" />
                    <Caption bold color="loss">
                        Live
                    </Caption>
                </Row>
            )}
            <Caption>{statusText(game)}</Caption>
            <FirstInningMark game={game} />
            {warningsOf(matchup).map((warning) => (
                <Tag key={warning} label={warning} tone="notice" />
            ))}
        </Row>
    );
}
