import { type ImportPlan, planImport } from '../../domain/wagerFile/planImport';
import { readWagerFile } from '../../domain/wagerFile/readWagerFile';
import { NOT_CSV_TEXT } from '../../domain/wagerFile/sheet';
import { writeWagerFile } from '../../domain/wagerFile/writeWagerFile';
import type { PickedFile } from '../../services/services';
import { Refusal } from '../../utils/errors';
import { selectToday } from '../slate/slateSlice';
import type { AppThunk } from '../thunk';
import { selectWagers } from './ledgerSelectors';
import { requireOpenLedger } from './ledgerStorage';
import { gamesAround } from './schedule';
import { requireRoomFor } from './wagerChanges';

export const MAX_FILE_MB = 5;
const BYTES_IN_MB = 1024 * 1024;

export function exportWagers(): AppThunk {
    return async (dispatch, getState, { files }) => {
        dispatch(requireOpenLedger());
        const oldestFirst = [...selectWagers(getState())].reverse();
        if (oldestFirst.length === 0) throw new Refusal('There are no wagers to export.');
        await files.shareCsv(`six-outs-wagers-${selectToday(getState())}.csv`, writeWagerFile(oldestFirst));
    };
}

export function pickWagerFile(): AppThunk<Promise<PickedFile | null>> {
    return (_dispatch, _getState, { files }) => files.pickCsv();
}

/** Works out what importing the file would do, and changes nothing. Rejects with a `Refusal` for a file refused whole. */
export function previewImport(file: PickedFile): AppThunk<Promise<ImportPlan>> {
    return async (dispatch, getState, { stats }) => {
        dispatch(requireOpenLedger());
        if (file.size > MAX_FILE_MB * BYTES_IN_MB)
            throw new Refusal(`The file is over ${MAX_FILE_MB} MB. Split it and import each part.`);

        const text = await file.text().catch(() => null);
        if (text === null) throw new Refusal(NOT_CSV_TEXT);
        const read = readWagerFile(text);

        const days = read.rows.map(({ day }) => day);
        const games = await gamesAround(days, stats).catch(() => null);
        if (!games)
            throw new Refusal('Import needs the schedule, which could not be reached. Check your connection and try again.');

        const plan = planImport(read, games, selectWagers(getState()));
        dispatch(requireRoomFor(plan.toAdd.length));
        return plan;
    };
}
