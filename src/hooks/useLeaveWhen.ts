import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { goBack } from '../utils/navigation';

/** Goes back from this screen, waiting first for any screen on top of it to close. */
export function useLeaveWhen(shouldLeave: boolean): void {
    useFocusEffect(
        useCallback(() => {
            if (shouldLeave) goBack();
        }, [shouldLeave])
    );
}
