import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { WagerDraft } from '../../domain/wager';
import type { ImportPlan } from '../../domain/wagerFile/planImport';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useWrite } from '../../hooks/useWrite';
import { selectOddsFormat } from '../../state/preferences/preferencesSlice';
import { selectToday } from '../../state/slate/slateSlice';
import { addWagers } from '../../state/wagers/wagerChanges';
import { counted, figure } from '../../utils/formatNumbers';
import { dotted } from '../../utils/joinParts';
import { ActionButton } from '../common/ActionButton';
import { AppText, Caption } from '../common/AppText';
import { BottomBar } from '../common/BottomBar';
import { Problem } from '../common/Field';
import { FigureTiles } from '../common/FigureTiles';
import { Page } from '../common/Page';
import { Panel, Scoreboard } from '../common/Panel';
import { TextButton } from '../common/TextButton';
import { STATUS_NAMES, wagerDetails } from '../wagers/wagerWords';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 50;

const NOT_ALL_SAVED = 'Not all of the wagers could be saved. Free some space, then choose the file again to add the rest.';

function ListPanel<Item>({ title, items, draw }: { title: string; items: Item[]; draw: (item: Item) => ReactNode }): ReactNode {
    const [shown, setShown] = useState(FIRST_SHOWN);
    if (items.length === 0) return null;
    return (
        <Panel title={title}>
            {items.slice(0, shown).map((item, index) => (
                <View key={index} accessible>
                    {draw(item)}
                </View>
            ))}
            {items.length > shown && (
                <TextButton
                    label={`Show more (${figure(items.length - shown)} left)`}
                    onPress={() => setShown(shown + MORE_SHOWN)}
                />
            )}
        </Panel>
    );
}

export function ImportPreview({ plan, onChooseAgain }: { plan: ImportPlan; onChooseAgain: () => void }): ReactNode {
    const { toAdd, alreadyLogged, refused, unusedColumns } = plan;
    const dispatch = useAppDispatch();
    const format = useAppSelector(selectOddsFormat);
    const today = useAppSelector(selectToday);
    const count = counted(toAdd.length, 'wager');
    const { write, isWriting, problem } = useWrite({ done: `${count} added`, failed: NOT_ALL_SAVED }, () =>
        router.dismissTo('/wagers')
    );

    const drawWager = (wager: WagerDraft): ReactNode => (
        <>
            <AppText bold>{dotted(wager.gameLabel, wager.pick, STATUS_NAMES[wager.status])}</AppText>
            <Caption>{wagerDetails(wager, format, today)}</Caption>
        </>
    );

    return (
        <>
            <Page>
                <Scoreboard>
                    <FigureTiles
                        tiles={[
                            { label: 'To add', value: figure(toAdd.length) },
                            { label: 'Already there', value: figure(alreadyLogged.length) },
                            { label: 'Refused', value: figure(refused.length) },
                        ]}
                    />
                </Scoreboard>
                <ListPanel
                    title="Refused rows"
                    items={refused}
                    draw={({ row, reason }) => <AppText>{`Row ${row}: ${reason}`}</AppText>}
                />
                <ListPanel title="Will be added" items={toAdd} draw={drawWager} />
                <ListPanel title="Already in your log" items={alreadyLogged} draw={drawWager} />
                {unusedColumns.length > 0 && (
                    <Panel title="Columns left out">
                        <AppText color="dim">{unusedColumns.join(', ')}</AppText>
                    </Panel>
                )}
            </Page>
            <BottomBar>
                <Problem text={problem} />
                {/* After a failure some may be in the log already, so this plan must not be run again. */}
                {toAdd.length > 0 && !problem && (
                    <ActionButton label={`Add ${count}`} busy={isWriting} onPress={() => write(() => dispatch(addWagers(toAdd)))} />
                )}
                {!isWriting && <ActionButton kind="outlined" label="Choose another file" onPress={onChooseAgain} />}
            </BottomBar>
        </>
    );
}
