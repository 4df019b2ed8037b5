import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { ServicesContext } from '../../src/services';
import { FeedbackProvider } from '../../src/widgets';
import { createTestServices } from './testServices';

/** Returns a wrapper with the providers that widgets need, and the stand-ins' `controls`. */
export const createWidgetWrapper = () => {
  const { services, controls } = createTestServices();
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <FeedbackProvider>{children}</FeedbackProvider>
    </ServicesContext>
  );
  return { wrapper, controls };
};

/** Renders `element` without a store or a navigator. */
export const renderWidget = element => render(element, { wrapper: createWidgetWrapper().wrapper });

/** Does not await the button's handler, which may be waiting for a confirmation. */
export const pressButton = name =>
  act(async () => {
    fireEvent.press(screen.getByRole('button', { name }));
  });
