import { fireEvent, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { ApiError, toApiFailure } from '@/domain/api/errors';
import { useToast } from '@/hooks/use-toast';
import { renderComponent } from '@/tests/support/render-component';
import { Button } from './Button';
import { ErrorState } from './ErrorState';
import { FormDialog } from './FormDialog';

describe('ErrorState', () => {
  it('shows a network failure as the offline state', () => {
    const failure = toApiFailure(new ApiError('network_error', 'GET /orders: ECONNREFUSED'));
    renderComponent(<ErrorState error={failure} onRetry={jest.fn()} />);
    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });

  it("translates an ApiError's code", () => {
    renderComponent(
      <ErrorState
        error={new ApiError('forbidden', 'right cancel is missing')}
        onRetry={jest.fn()}
      />,
      'de',
    );
    expect(screen.getByText(/Dafür fehlt Ihnen die Berechtigung/)).toBeOnTheScreen();
  });

  it.each([
    new TypeError('rows is undefined'),
    { code: 'ENOSPC', message: 'write failed' },
    undefined,
  ])('shows the general message for %p', (error) => {
    renderComponent(<ErrorState error={error} onRetry={jest.fn()} />);
    expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();
  });
});

describe('FormDialog', () => {
  it.each([
    ['pristine', {}, 1],
    ['dirty', { isDirty: true }, 0],
    ['busy', { isBusy: true }, 0],
  ])('while %s (%j) cancels %i times on a backdrop press', (_state, stateProps, expectedCount) => {
    const onCancel = jest.fn();
    renderComponent(
      <FormDialog
        isVisible
        title="Cash in"
        onSubmit={jest.fn()}
        onCancel={onCancel}
        {...stateProps}
      />,
    );
    fireEvent.press(screen.getByLabelText('Close', { includeHiddenElements: true }));
    expect(onCancel).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('useToast', () => {
  function FailingButton({ onRetry }: { onRetry: () => void }) {
    const { showError } = useToast();
    return (
      <Button
        label="Save"
        onPress={() => showError(new ApiError('timeout', 'POST /orders'), { onRetry })}
      />
    );
  }

  it('offers Retry with an error', async () => {
    const onRetry = jest.fn();
    renderComponent(<FailingButton onRetry={onRetry} />);
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));
    expect(onRetry).toHaveBeenCalledTimes(1);
  });

  it('shows a toast that a mount effect requests', async () => {
    function MountToast() {
      const { showToast } = useToast();
      useEffect(() => showToast('3 tickets not printed'), [showToast]);
      return null;
    }
    renderComponent(<MountToast />);
    expect(await screen.findByText('3 tickets not printed')).toBeOnTheScreen();
  });
});
