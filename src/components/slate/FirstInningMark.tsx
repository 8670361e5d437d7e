import type { ReactNode } from 'react';
import { firstInningOuts, firstInningResult } from '../../domain/firstInning';
import type { Game } from '../../domain/game';
import { Caption } from '../common/AppText';
import { Lamps } from '../common/Lamps';
import { Row } from '../common/Row';
import { Tag } from '../common/Tag';
import { firstInningText } from './gameWords';

/** The lamps while the first inning is played, and its result once it is decided. */
export function FirstInningMark({ game }: { game: Game }): ReactNode {
    const text = firstInningText(game);
    if (!text) return null;
    const result = firstInningResult(game);
    if (result === 'noRun') return <Tag label={text} tone="strong" icon="check" />;
    if (result === 'runScored') return <Tag label={text} tone="fade" />;
    return (
        <Row gap={6}>
            <Lamps width={24} lit={firstInningOuts(game)} />
            <Caption>{text}</Caption>
        </Row>
    );
}
