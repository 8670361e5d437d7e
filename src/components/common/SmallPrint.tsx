import type { ReactNode } from 'react';
import { RETROSHEET_NOTICE } from '../../domain/backtest';
import { RECORD_SEASONS } from '../../domain/trackRecord';
import { Caption } from './AppText';
import { LinkLine } from './LinkLine';

export const HELPLINE = { link: '1-800-MY-RESET', url: 'tel:18006973738' };
export const OPEN_METEO_CREDIT = { lead: 'Weather data by', link: 'Open-Meteo.com', url: 'https://open-meteo.com/' };

export function BetResponsibly(): ReactNode {
    return <LinkLine align="center" lead={'For entertainment only. Bet responsibly.\nGambling problem? Call'} {...HELPLINE} />;
}

/** Goes on every screen that shows a figure from the backtest. */
export function BacktestCredit(): ReactNode {
    return (
        <Caption variant="fine" align="center">
            Past results are from a backtest of {RECORD_SEASONS}. {RETROSHEET_NOTICE}
        </Caption>
    );
}
