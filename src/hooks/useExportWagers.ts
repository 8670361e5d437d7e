import { exportWagers } from '../state/wagers/wagerFiles';
import { wordsFor } from '../utils/errors';
import { useFlash } from './useFlash';
import { useAppDispatch } from './useStore';

export function useExportWagers(): () => void {
    const dispatch = useAppDispatch();
    const flash = useFlash();
    return () => {
        dispatch(exportWagers()).catch((error: unknown) => flash(wordsFor(error, 'The file could not be shared. Try again.')));
    };
}
