import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsCramped } from '../../hooks/useIsCramped';
import { AppText, Caption } from './AppText';
import { Well } from './Panel';
import { Row } from './Row';

interface Props {
    tiles: { label: string; value: string }[];
}

export function FigureTiles({ tiles }: Props): ReactNode {
    const isCramped = useIsCramped();
    return (
        <Row wrap={isCramped} style={styles.tiles}>
            {tiles.map(({ label, value }) => (
                <Well key={label} accessible aria-label={`${label}: ${value}`} style={[styles.tile, isCramped && styles.wide]}>
                    <AppText variant="title">{value}</AppText>
                    <Caption align="center">{label}</Caption>
                </Well>
            ))}
        </Row>
    );
}

const styles = StyleSheet.create({
    tiles: { alignItems: 'stretch', rowGap: 8 },
    tile: { flexGrow: 1, flexBasis: 0, paddingHorizontal: 2, paddingVertical: 6 },
    wide: { flexBasis: '40%' },
});
