import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../../i18n/createI18n';
import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

let shouldThrow;
let onError;

function Content() {
  if (shouldThrow) {
    throw new Error('Simulated render failure');
  }
  return <Text>Content</Text>;
}

beforeEach(() => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockReturnValue();
  shouldThrow = true;
  onError = jest.fn();
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <ErrorBoundary onError={onError}>
        <Content />
      </ErrorBoundary>
    </I18nextProvider>,
  );
});

afterEach(() => console.error.mockRestore());

it('calls onError when a child fails to render', () => {
  expect(onError).toHaveBeenCalledTimes(1);
});

it('renders the children again on Retry', () => {
  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(screen.getByText('Content')).toBeOnTheScreen();
});
