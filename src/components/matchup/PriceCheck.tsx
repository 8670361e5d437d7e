import type { ReactNode } from 'react';
import { breakEvenRate, fairOdds, judgePrice, type PriceVerdict } from '../../domain/fairPrice';
import type { Game } from '../../domain/game';
import { canHaveChance } from '../../domain/matchup';
import type { OddsFormat } from '../../domain/odds';
import type { WagerPick } from '../../domain/wager';
import { readOdds } from '../../domain/wagerLimits';
import { useAppSelector } from '../../hooks/useStore';
import { selectOddsFormat } from '../../state/preferences/preferencesSlice';
import type { ColorName } from '../../styles/palette';
import { oddsText, percent } from '../../utils/formatNumbers';
import { openTrends } from '../../utils/navigation';
import { Caption } from '../common/AppText';
import { FigureTiles } from '../common/FigureTiles';
import { OddsField } from '../common/OddsField';
import { Pair } from '../common/Pair';
import { Panel } from '../common/Panel';
import { Segments } from '../common/Segments';
import { TextButton } from '../common/TextButton';

/** A sportsbook's price as the user is typing it. */
export interface Quote {
    pick: WagerPick;
    odds: string;
}

interface Props {
    game: Game;
    chance: number | null;
    quote: Quote;
    onChange: (quote: Quote) => void;
    onFocus: () => void;
}

const VERDICTS: Record<PriceVerdict, { text: string; color: ColorName }> = {
    better: { text: 'Better than fair.', color: 'gain' },
    close: { text: 'Close to fair.', color: 'text' },
    worse: { text: 'Worse than fair.', color: 'loss' },
};

function Verdict({ quote, chance, format }: { quote: Quote; chance: number; format: OddsFormat }): ReactNode {
    const odds = readOdds(quote.odds, format);
    if ('problem' in odds)
        return <Caption>{/\d/.test(quote.odds) ? odds.problem : 'Type your sportsbook’s price to compare it.'}</Caption>;
    const { text, color } = VERDICTS[judgePrice(odds.value, quote.pick, chance)];
    return (
        <Caption accessibilityLiveRegion="polite">
            <Caption bold color={color}>
                {text}
            </Caption>{' '}
            Needs {percent(breakEvenRate(odds.value), 1)} to break even.
        </Caption>
    );
}

export function PriceCheck({ game, chance, quote, onChange, onFocus }: Props): ReactNode {
    const format = useAppSelector(selectOddsFormat);
    if (chance === null) {
        return (
            <Panel title="Price check">
                <Caption>
                    {canHaveChance(game)
                        ? 'There is no chance or fair price until all the stats behind them are in. Pull down to refresh.'
                        : 'The chance is only worked out for regular-season and postseason games.'}
                </Caption>
            </Panel>
        );
    }
    return (
        <Panel title="Price check" action={<TextButton inline label="Track record ›" onPress={() => openTrends('record')} />}>
            <FigureTiles
                tiles={[
                    { label: 'No-run chance', value: percent(chance) },
                    { label: 'Fair NRFI', value: oddsText(fairOdds('NRFI', chance), format) },
                    { label: 'Fair YRFI', value: oddsText(fairOdds('YRFI', chance), format) },
                ]}
            />
            <Caption>The score ranks games. The chance is how often games like this one really stay scoreless.</Caption>
            <Pair widthNeeded={360}>
                <Segments
                    title="Side"
                    labels={{ NRFI: 'NRFI', YRFI: 'YRFI' }}
                    value={quote.pick}
                    onChange={(pick) => onChange({ ...quote, pick })}
                />
                <OddsField
                    label="Your price"
                    format={format}
                    value={quote.odds}
                    onChange={(odds) => onChange({ ...quote, odds })}
                    onFocus={onFocus}
                />
            </Pair>
            <Verdict quote={quote} chance={chance} format={format} />
        </Panel>
    );
}
