import { render, screen } from '@testing-library/react-native';

import { Card } from '../Card';

test('the main card passes its label in the prop that native views read', async () => {
  await render(<Card variant="main" accessible aria-label="Now: 3 degrees" />);

  expect(screen.getByLabelText('Now: 3 degrees')).toHaveProp('accessibilityLabel', 'Now: 3 degrees');
});
