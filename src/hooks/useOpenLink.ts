import { openURL } from 'expo-linking';
import { useFlash } from './useFlash';

export function useOpenLink(): (url: string) => void {
    const flash = useFlash();
    return (url) => {
        openURL(url).catch(() => flash('Nothing on this device can open that link.'));
    };
}
