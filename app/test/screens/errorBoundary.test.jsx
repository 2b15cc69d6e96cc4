import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ErrorBoundary } from '../../src/screens/shell/ErrorBoundary';

test('a screen that fails to draw gives way to a message, and Retry draws it again', () => {
  const reactsReport = jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  function Khata() {
    if (broken) throw new Error('cannot draw');
    return <Text>Khata</Text>;
  }
  render(
    <ErrorBoundary>
      <Khata />
    </ErrorBoundary>,
  );
  expect(screen.getByText('Everything you saved is safe.')).toBeVisible();

  broken = false;
  fireEvent.press(screen.getByTestId('app-retry'));
  expect(screen.getByText('Khata')).toBeVisible();
  reactsReport.mockRestore();
});
