import { fireEventAsync, screen } from '@testing-library/react-native';
import { FunctionsError } from 'firebase/functions';
import { AccessibilityInfo } from 'react-native';
import { z } from 'zod';

import { getErrorMessage } from '../../data/errorMessages';
import { renderComponent } from '../../testing/renderWithFakes';
import { Button } from '../../ui';
import { FormError } from './FormError';
import { FormInput } from './FormInput';
import { useSchemaForm } from './useSchemaForm';

const EMAIL = 'amara@example.com';
const VALIDATION_MESSAGE = 'Enter an email address.';

function EmailForm({ onSubmit }) {
  const { form, submitForm, isSubmitting } = useSchemaForm({
    schema: z.object({ email: z.email(VALIDATION_MESSAGE) }),
    defaultValues: { email: '' },
    fieldsByReason: { email_in_use: 'email' },
    onSubmit,
  });
  return (
    <>
      <FormInput form={form} name="email" label="Email" onSubmitEditing={submitForm} />
      <FormError form={form} />
      <Button label="Save" isBusy={isSubmitting} onPress={submitForm} />
    </>
  );
}

const getInput = () => screen.getByLabelText('Email');
const buildRefusal = (reason) => new FunctionsError('failed-precondition', reason, { reason });

async function submitEmail(email, onSubmit) {
  const phone = renderComponent(<EmailForm onSubmit={onSubmit} />);
  await fireEventAsync.changeText(getInput(), email);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Save' }));
  return phone;
}

test('validates on blur, not while typing', async () => {
  renderComponent(<EmailForm onSubmit={jest.fn()} />);
  await fireEventAsync.changeText(getInput(), 'amara');
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();

  await fireEventAsync(getInput(), 'blur');

  expect(screen.getByRole('alert')).toHaveTextContent(VALIDATION_MESSAGE);
});

test('does not submit an invalid value', async () => {
  const onSubmit = jest.fn();

  const phone = await submitEmail('amara', onSubmit);

  expect(onSubmit).not.toHaveBeenCalled();
  expect(phone.getState().hapticEffects).toEqual(['error']);
});

test('ignores the Return key during a submission', async () => {
  const onSubmit = jest.fn(() => new Promise(jest.fn()));
  await submitEmail(EMAIL, onSubmit);

  await fireEventAsync(getInput(), 'submitEditing');

  expect(onSubmit.mock.calls).toEqual([[{ email: EMAIL }]]);
  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
});

test('displays a refusal on its field and keeps the value', async () => {
  const refusal = buildRefusal('email_in_use');

  await submitEmail(EMAIL, () => Promise.reject(refusal));

  expect(getInput()).toHaveProp('accessibilityHint', getErrorMessage(refusal));
  expect(getInput()).toHaveDisplayValue(EMAIL);
});

test('displays and announces a refusal that belongs to no field', async () => {
  const refusal = buildRefusal('rate_limited');

  await submitEmail(EMAIL, () => Promise.reject(refusal));

  expect(screen.getByText(getErrorMessage(refusal))).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(getErrorMessage(refusal));
});
