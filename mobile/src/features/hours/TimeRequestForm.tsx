import {
  calculateClaimedMin,
  formatDuration,
  formatTimeRange,
  type AttendanceReport,
  type Shift,
} from '@dutymark/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { DateBlock } from '../../components/DateBlock';
import { minutesTextSchema } from '../../components/durationSchema';
import { FormInput, SubmitButton, useDiscardGuard, useSchemaForm } from '../../components/form';
import { PayablePreview } from '../../components/PayablePreview';
import { ReadOnlyBanner } from '../../components/ReadOnlyBanner';
import { FlagBadges } from '../../components/ShiftBadges';
import { TimezoneNote } from '../../components/TimezoneNote';
import { useCurrentAgency } from '../../data/currentAgency';
import { useNow } from '../../data/serverTime';
import type { ShiftHours } from '../../data/shiftHours';
import { useCallable } from '../../data/useCallable';
import { useIdempotencyKey } from '../../data/useIdempotencyKey';
import { showToast } from '../../store/overlays';
import { Banner, ListRow, NavigationBar, RowGroup, Screen, ScrollContent } from '../../ui';
import { createTimeRequestSchema } from './createTimeRequestSchema';
import { getDefaultValues, resolveWorkedInterval } from './timeRequestValues';
import { WorkedTimesFields } from './WorkedTimesFields';

export const TIME_REQUEST_HEADER = <NavigationBar title="Ask for a correction" isModal />;

interface TimeRequestFormProps {
  shift: Shift;
  hours: ShiftHours;
  reports: AttendanceReport[];
}

export function TimeRequestForm({ shift, hours, reports }: TimeRequestFormProps) {
  const navigation = useNavigation();
  const { timeFormat } = useCurrentAgency();
  const { timezone } = timeFormat;
  const { payableMin, pendingRequest } = hours;
  const createTimeRequest = useCallable('createTimeRequest');
  const { getKey } = useIdempotencyKey();

  const { form, submitForm, isSubmitting } = useSchemaForm({
    schema: createTimeRequestSchema({ shift, timezone, payableMin, now: useNow() }),
    defaultValues: getDefaultValues(shift, reports, timezone),
    async onSubmit(request) {
      await createTimeRequest({ ...request, shiftId: shift.id, idempotencyKey: getKey(request) });
      showToast('Request sent to your agency');
      navigation.goBack();
    },
  });
  useDiscardGuard(form);
  const { control } = form;
  const { field: timesField, fieldState: timesState } = useController({ control, name: 'times' });
  const interval = resolveWorkedInterval(timesField.value, shift, timezone);
  const { data: breakMin } = minutesTextSchema.safeParse(useWatch({ control, name: 'breakMin' }));
  const claimedMin = breakMin === undefined ? null : calculateClaimedMin({ ...interval, breakMin });

  // An error on the times can be resolved by changing the break, and the reverse.
  const { isSubmitted, isSubmitSuccessful } = form.formState;
  useEffect(() => {
    if (isSubmitted) {
      void form.trigger(['times', 'breakMin']);
    }
  }, [claimedMin, form, isSubmitted]);

  return (
    <Screen
      header={TIME_REQUEST_HEADER}
      footer={<SubmitButton form={form} label="Send request" onPress={submitForm} />}
    >
      <ScrollContent>
        <ReadOnlyBanner />
        {pendingRequest && !isSubmitting && !isSubmitSuccessful && (
          <Banner
            tone="info"
            message={`You’ve already asked for ${formatDuration(pendingRequest.claimedMin)}. You’ll get a message when your agency answers.`}
          />
        )}
        <RowGroup>
          <ListRow
            title={shift.siteName}
            subtitle={`Scheduled ${formatTimeRange(shift, timeFormat)}`}
            leading={<DateBlock date={shift.workDate} />}
          >
            <FlagBadges flags={shift.flags} />
          </ListRow>
        </RowGroup>
        <WorkedTimesFields
          value={timesField.value}
          error={timesState.error?.message}
          onChange={timesField.onChange}
        />
        <FormInput
          form={form}
          name="breakMin"
          label="Unpaid break (minutes)"
          hint="Enter 0 if you worked without a break."
          inputMode="numeric"
          selectTextOnFocus
        />
        <PayablePreview
          currentMin={payableMin}
          resultLabel="You’re asking for"
          resultMin={claimedMin}
        />
        <FormInput
          form={form}
          name="reason"
          label="Reason"
          placeholder="What happened?"
          multiline
        />
        <TimezoneNote />
      </ScrollContent>
    </Screen>
  );
}
