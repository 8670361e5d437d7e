import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { WagerFilter } from '../../domain/wagerFilter';
import { CHIP_RADIUS } from '../../styles/metrics';
import { usePalette } from '../../styles/theme';
import { AppText } from '../common/AppText';
import type { ChoiceProps } from '../common/choice';
import { Chooser } from '../common/Chooser';
import { Glyph } from '../common/Glyph';
import { Row } from '../common/Row';
import { Tappable } from '../common/Tappable';
import { STATUS_NAMES } from './wagerWords';

const PERIODS = { all: 'All time', season: 'This season', today: 'Today', yesterday: 'Yesterday' };
const PICKS = { all: 'All picks', NRFI: 'NRFI', YRFI: 'YRFI' };
const STATUSES = { all: 'Any status', ...STATUS_NAMES };

function FilterChip<Value extends string>(choice: ChoiceProps<Value>): ReactNode {
    const { card, tint, outline } = usePalette();
    return (
        <Chooser
            {...choice}
            anchor={(label, open) => (
                <Tappable aria-label={`${choice.title}: ${label}`} onPress={open}>
                    <Row
                        gap={0}
                        style={[styles.chip, { backgroundColor: choice.value === 'all' ? card : tint, borderColor: outline }]}
                    >
                        <AppText variant="small" bold>
                            {label}
                        </AppText>
                        <Glyph name="menu-down" size={20} color="text" />
                    </Row>
                </Tappable>
            )}
        />
    );
}

export function LedgerFilters({ filter, onChange }: { filter: WagerFilter; onChange: (filter: WagerFilter) => void }): ReactNode {
    return (
        <Row wrap style={styles.filters}>
            <FilterChip
                title="Period"
                labels={PERIODS}
                value={filter.period}
                onChange={(period) => onChange({ ...filter, period })}
            />
            <FilterChip title="Pick" labels={PICKS} value={filter.pick} onChange={(pick) => onChange({ ...filter, pick })} />
            <FilterChip
                title="Status"
                labels={STATUSES}
                value={filter.status}
                onChange={(status) => onChange({ ...filter, status })}
            />
        </Row>
    );
}

const styles = StyleSheet.create({
    filters: { marginVertical: -6 },
    chip: { borderRadius: CHIP_RADIUS, borderWidth: 1, paddingLeft: 10, paddingRight: 2, paddingVertical: 6 },
});
