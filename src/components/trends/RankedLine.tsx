import type { PropsWithChildren, ReactNode } from 'react';
import { type DimensionValue, StyleSheet } from 'react-native';
import type { Team } from '../../domain/teams';
import { useIsCramped } from '../../hooks/useIsCramped';
import { ordinal } from '../../utils/formatNumbers';
import { spoken } from '../../utils/joinParts';
import { AppText, Caption } from '../common/AppText';
import { ClubBadge } from '../common/ClubBadge';
import { Fill, Row } from '../common/Row';

interface Props extends PropsWithChildren {
    rank: number;
    team: Team;
    name: string;
    detail?: string;
    /** The children in words, for a screen reader. */
    spokenFigures: string;
    figuresWidth: DimensionValue;
}

/** A line of a table of 30. With large text its figures move under the name. */
export function RankedLine({ rank, team, name, detail, spokenFigures, figuresWidth, children }: Props): ReactNode {
    const isCramped = useIsCramped();
    return (
        <Row
            gap={6}
            wrap={isCramped}
            accessible
            aria-label={spoken(ordinal(rank), name, detail, spokenFigures)}
            style={styles.line}
        >
            <Caption style={styles.rank}>{rank}</Caption>
            <ClubBadge team={team} />
            <Fill>
                <AppText bold>{name}</AppText>
                {detail !== undefined && <Caption>{detail}</Caption>}
            </Fill>
            <Row gap={6} justify="flex-end" style={{ width: isCramped ? '100%' : figuresWidth }}>
                {children}
            </Row>
        </Row>
    );
}

const styles = StyleSheet.create({
    line: { paddingVertical: 4 },
    rank: { minWidth: 15 },
});
