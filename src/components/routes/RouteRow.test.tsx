import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRoute } from '../../../test/createRoute';
import { RouteRow } from './RouteRow';

// Jest resolves the CommonJS build, whose gesture callbacks are not compiled to worklets.
jest.mock(
  'react-native-gesture-handler/ReanimatedSwipeable',
  () =>
    ({ children }) =>
      children,
);

it('deletes the route through its accessibility action', async () => {
  const { summary } = createRoute();
  const onDelete = jest.fn();
  render(<RouteRow route={summary} units="metric" onOpen={jest.fn()} onDelete={onDelete} />);
  const row = screen.getByRole('button');
  const [{ name: actionName }] = row.props.accessibilityActions;

  await act(async () => fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } }));

  expect(onDelete).toHaveBeenCalledWith(summary.id);
});
