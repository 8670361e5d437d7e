import type { Preferences } from '../domain/preferences';
import { changePreferences } from '../state/preferences/preferencesStorage';
import { useFlash } from './useFlash';
import { useAppDispatch } from './useStore';

export function useChangePreferences(): (change: Partial<Preferences>) => void {
    const dispatch = useAppDispatch();
    const flash = useFlash();
    return (change) => {
        dispatch(changePreferences(change)).catch(() =>
            flash('This setting could not be saved, so it lasts until the app is closed.')
        );
    };
}
