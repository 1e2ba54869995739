import { screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { renderComponent } from '../testing/renderWithFakes';
import { DurationInput } from './DurationInput';

const ERRORS = { durationMin: { message: 'Enter at least 1 minute.' } };

function InvalidForm() {
  const defaultValues = { durationMin: { hours: '', minutes: '' } };
  return <DurationInput form={useForm({ defaultValues, errors: ERRORS })} name="durationMin" />;
}

test('gives its error to both inputs and displays the text once', () => {
  renderComponent(<InvalidForm />);

  for (const label of ['Hours', 'Minutes']) {
    expect(screen.getByLabelText(label)).toHaveProp(
      'accessibilityHint',
      ERRORS.durationMin.message,
    );
  }
  expect(screen.getAllByRole('alert')).toHaveLength(1);
});
