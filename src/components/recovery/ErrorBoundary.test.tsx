import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button, Text } from 'react-native';
import { ErrorBoundary } from './ErrorBoundary';

const RENDER_ERROR = new Error('render failed');

function RetryButton({ onRetry }) {
  return <Button title="Retry" onPress={onRetry} />;
}

function renderFailingChild() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const Child = jest.fn(() => {
    throw RENDER_ERROR;
  });
  const onError = jest.fn();
  render(
    <ErrorBoundary Fallback={RetryButton} onError={onError}>
      <Child />
    </ErrorBoundary>,
  );
  return { Child, onError };
}

it('reports an error thrown during render', () => {
  expect(renderFailingChild().onError).toHaveBeenCalledWith(RENDER_ERROR);
});

it('renders its children again on retry', () => {
  renderFailingChild().Child.mockImplementation(() => <Text>Home</Text>);

  fireEvent.press(screen.getByText('Retry'));

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
