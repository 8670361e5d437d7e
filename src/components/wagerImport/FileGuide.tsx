import type { ReactNode } from 'react';
import { MAX_WAGERS } from '../../domain/wagerLimits';
import { MAX_FILE_MB } from '../../state/wagers/wagerFiles';
import { counted } from '../../utils/formatNumbers';
import { AppText, Caption } from '../common/AppText';
import { Panel } from '../common/Panel';
import { Row } from '../common/Row';

const COLUMNS = {
    Date: '2026-06-19',
    Game: 'DET @ KC',
    Pick: 'NRFI or YRFI',
    Odds: '−120 or 1.83',
    Stake: '10',
    'Status (optional)': 'Won, lost or void',
    'Note (optional)': 'Any text',
};

export function FileGuide(): ReactNode {
    return (
        <Panel title="What the file needs">
            <Caption>Save your spreadsheet as CSV, with these columns in any order.</Caption>
            {Object.entries(COLUMNS).map(([name, example]) => (
                <Row key={name} justify="space-between" wrap accessible>
                    <AppText bold>{name}</AppText>
                    <AppText color="dim">{example}</AppText>
                </Row>
            ))}
            <Caption>
                Up to {counted(MAX_WAGERS, 'wager')} and {MAX_FILE_MB} MB. You will see what would be added before anything changes.
            </Caption>
        </Panel>
    );
}
