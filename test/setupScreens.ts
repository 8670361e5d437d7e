import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// Jest lays nothing out, so the list is told that it has room for every row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 2000 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 2000 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

// The router's test library puts this mock in Reanimated's place, and it lacks the hook.
jest.mock('react-native-reanimated/mock', () => ({
    ...jest.requireActual('react-native-reanimated/mock'),
    useReducedMotion: () => false,
}));
