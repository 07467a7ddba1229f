import { act, screen, userEvent } from '@testing-library/react-native';
import { ApiError } from '@/domain/api/errors';
import { pressButton } from '@/tests/support/press-button';
import { renderComponent } from '@/tests/support/render-component';
import { RightSwitches } from './RightSwitches';

// Longer than a toast's exit animation, and shorter than its duration.
const TOAST_EXIT_MS = 1000;

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

describe('after granting "reprint" has failed', () => {
  let onSave: jest.Mock;

  beforeEach(async () => {
    onSave = jest.fn().mockRejectedValueOnce(new ApiError('timeout', 'PATCH /cashiers'));
    renderComponent(<RightSwitches rights={['sell', 'cancel']} isSelf={false} onSave={onSave} />);
    await userEvent.press(screen.getByRole('switch', { name: 'Reprint' }));
    await screen.findByRole('button', { name: 'Retry' });
  });

  it('removes Retry when the manager withdraws another right', async () => {
    await userEvent.press(screen.getByRole('switch', { name: 'Cancel' }));
    await act(() => jest.advanceTimersByTimeAsync(TOAST_EXIT_MS));

    expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
    expect(onSave).toHaveBeenLastCalledWith(['sell']);
  });

  it('retries without a right that another device has withdrawn', async () => {
    screen.rerender(<RightSwitches rights={['sell']} isSelf={false} onSave={onSave} />);

    await pressButton('Retry');

    expect(onSave).toHaveBeenLastCalledWith(['sell', 'reprint']);
  });
});
