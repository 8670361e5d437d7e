import { type ReactNode, useState } from 'react';
import type { ImportPlan } from '../../domain/wagerFile/planImport';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSingleRun } from '../../hooks/useSingleRun';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsPro } from '../../state/entitlement/entitlementSlice';
import { pickWagerFile, previewImport } from '../../state/wagers/wagerFiles';
import { wordsFor } from '../../utils/errors';
import { ActionButton } from '../common/ActionButton';
import { BottomBar } from '../common/BottomBar';
import { Notice } from '../common/Notice';
import { Page } from '../common/Page';
import { ProLock } from '../common/ProLock';
import { BackBar } from '../common/TopBar';
import { FileGuide } from './FileGuide';
import { ImportPreview } from './ImportPreview';

const LOCKED_POINTS = ['Bring in your spreadsheet', 'Each wager is matched to its game and settled'];

export function ImportPage(): ReactNode {
    const dispatch = useAppDispatch();
    const isPro = useAppSelector(selectIsPro);
    const { isRunning, run } = useSingleRun();
    const [preview, setPreview] = useState<{ fileName: string; plan: ImportPlan }>();
    const [refusal, setRefusal] = useState<string>();
    useAnnouncement(refusal);

    async function chooseFile(): Promise<void> {
        try {
            const file = await dispatch(pickWagerFile());
            if (!file) return;
            setPreview(undefined);
            setRefusal(undefined);
            setPreview({ fileName: file.name, plan: await dispatch(previewImport(file)) });
        } catch (error) {
            setPreview(undefined);
            setRefusal(wordsFor(error, 'The file could not be opened.'));
        }
    }

    return (
        <>
            <BackBar title="Import wagers" subtitle={preview?.fileName} />
            {preview ? (
                <ImportPreview plan={preview.plan} onChooseAgain={() => run(chooseFile)} />
            ) : (
                <Page reachesBottom={!isPro}>
                    {refusal !== undefined && <Notice icon="alert-outline" title="Nothing was imported" lines={[refusal]} />}
                    {!isPro && <ProLock title="Part of Six Outs Pro" points={LOCKED_POINTS} action="Unlock import" />}
                    <FileGuide />
                </Page>
            )}
            {!preview && isPro && (
                <BottomBar>
                    <ActionButton icon="file-outline" label="Choose a CSV file" busy={isRunning} onPress={() => run(chooseFile)} />
                </BottomBar>
            )}
        </>
    );
}
