import '../../support/setup';
import {useLayoutEffect, type ReactNode} from 'react';
import {act, render, renderHook, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {createI18n} from '@/shared/i18n/createI18n';
import {BottomPanel} from '@/shared/ui/BottomPanel';
import {PanelHost} from '@/shared/ui/PanelHost';
import {ToastProvider, useToast} from '@/shared/ui/ToastProvider';

// React clears an effect's timer a moment after the render that outdates it.
// On a busy phone, the timer can fire in between.

const i18n = createI18n('en');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function FireTimersBeforeEffects() {
  useLayoutEffect(() => void jest.advanceTimersByTime(1000), []);
  return null;
}

function Question(props: {visible: boolean; children?: ReactNode}) {
  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <PanelHost>
          <BottomPanel visible={props.visible} title="Did it print?">
            {null}
          </BottomPanel>
          {props.children}
        </PanelHost>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}

it('shows a panel that opens again just as it has slid away', async () => {
  await render(<Question visible />);
  await screen.rerender(<Question visible={false} />);
  await screen.rerender(
    <Question visible>
      <FireTimersBeforeEffects />
    </Question>,
  );
  expect(screen.getByText('Did it print?')).toBeOnTheScreen();
});

it('shows a message that comes just as the last one’s time is up', async () => {
  const {result} = await renderHook(useToast, {wrapper: ToastProvider});
  await act(() => result.current('Added to the queue'));
  await act(() => {
    result.current('Could not save', 'error');
    jest.runOnlyPendingTimers();
  });
  expect(screen.getByText('Could not save')).toBeOnTheScreen();
});
