import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Game } from '../../domain/game';
import { readOdds } from '../../domain/wagerLimits';
import { useAppSelector } from '../../hooks/useStore';
import { selectOddsFormat } from '../../state/preferences/preferencesSlice';
import { ActionButton } from '../common/ActionButton';
import { BottomBar } from '../common/BottomBar';
import type { Quote } from './PriceCheck';

/** The side and price typed into the price check carry into the form. */
export function LogWagerBar({ game: { date, gamePk }, quote }: { game: Game; quote: Quote }): ReactNode {
    const odds = readOdds(quote.odds, useAppSelector(selectOddsFormat));
    const params = { date, gamePk, pick: quote.pick, ...('value' in odds && { odds: odds.value }) };
    return (
        <BottomBar>
            <ActionButton icon="plus" label="Log wager" onPress={() => router.navigate({ pathname: '/wager', params })} />
        </BottomBar>
    );
}
