import { useWindowDimensions } from 'react-native';

const NARROWEST_FOR_COLUMNS = 300;

/** Whether the text is so large for this screen that columns should be stacked. */
export function useIsCramped(widthNeeded = NARROWEST_FOR_COLUMNS): boolean {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < widthNeeded;
}
