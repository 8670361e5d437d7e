import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads a message out to a screen reader when it appears. iOS has no live regions to do it. */
export function useAnnouncement(message: string | undefined): void {
    useEffect(() => {
        if (message) AccessibilityInfo.announceForAccessibility(message);
    }, [message]);
}
