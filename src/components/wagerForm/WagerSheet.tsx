import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { isResumption } from '../../domain/game';
import { isValidOdds } from '../../domain/wagerLimits';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsPro } from '../../state/entitlement/entitlementSlice';
import { selectGameOf, selectLastStake, selectWager } from '../../state/wagers/ledgerSelectors';
import { goBack } from '../../utils/navigation';
import { AppText } from '../common/AppText';
import { EditWager } from './EditWager';
import { NewWager } from './NewWager';
import { SheetFrame } from './SheetFrame';

type Params = Partial<Record<'id' | 'date' | 'gamePk' | 'pick' | 'odds', string>>;

function DeadEnd({ title, text }: { title: string; text: string }): ReactNode {
    return (
        <SheetFrame title={title} onClose={goBack}>
            <AppText color="dim">{text}</AppText>
        </SheetFrame>
    );
}

export function WagerSheet(): ReactNode {
    const { id, date = '', gamePk, pick, odds } = useLocalSearchParams<Params>();
    const current = {
        isPro: useAppSelector(selectIsPro),
        wager: useAppSelector((state) => (id ? selectWager(state, id) : undefined)),
        game: useAppSelector((state) => selectGameOf(state, { gameDate: date, gamePk: Number(gamePk) })),
        stake: useAppSelector(selectLastStake),
    };
    // As they stood when the sheet opened, so that a save or a delete does not change it while it slides away.
    const [{ isPro, wager, game, stake }] = useState(current);

    if (!isPro) return <DeadEnd title="Part of Six Outs Pro" text="Logging and changing wagers needs a subscription." />;
    if (wager) return <EditWager wager={wager} />;
    if (id) return <DeadEnd title="Wager not found" text="It is no longer in your log." />;
    return (
        <NewWager
            fixedGame={game && !isResumption(game) ? game : undefined}
            start={{
                pick: pick === 'YRFI' ? pick : 'NRFI',
                oddsAmerican: isValidOdds(Number(odds)) ? Number(odds) : undefined,
                stake,
            }}
        />
    );
}
