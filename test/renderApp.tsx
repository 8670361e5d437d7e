import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, RefreshControl } from 'react-native';
import { AppProviders } from '../src/components/shell/AppProviders';

/** Lets timers run for a while, and all the work that they and earlier taps have started. */
export async function wait(ms = 50) {
    await act(() => jest.advanceTimersByTimeAsync(ms));
}

/** Launches the real routes on the world's phone. */
export async function renderApp(world, initialUrl = '/') {
    jest.mocked(AppState.addEventListener).mockClear();
    const app = renderRouter('./app', {
        initialUrl,
        wrapper: ({ children }) => <AppProviders services={world}>{children}</AppProviders>,
    });
    // Once for the stored state, and once for the first load.
    await wait();
    await wait();
    return app;
}

export async function tap(name, role = 'button') {
    fireEvent.press(screen.getByRole(role, { name }));
    await wait();
}

/** Both taps land before the screen is drawn again. */
export async function doubleTap(name) {
    const button = screen.getByRole('button', { name });
    act(() => [button, button].forEach((target) => fireEvent.press(target)));
    await wait();
}

export const choose = (name) => tap(name, 'radio');

export async function type(label, text) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await wait();
}

export async function pullToRefresh() {
    fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');
    await wait();
}

export async function moveAppTo(state) {
    act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state)));
    await wait();
}

/** What a screen reader says for each control whose name matches, from the top down. */
export const spokenNames = (name) => screen.queryAllByRole('button', { name }).map(({ props }) => props.accessibilityLabel);
