import {
  formatCount,
  listOccurrences,
  type Membership,
  type SeriesScope,
  type Shift,
  type Site,
} from '@dutymark/domain';
import History from 'lucide-react-native/icons/history';
import { useMemo, useState } from 'react';

import { parseAssignmentValue } from '../../components/assignmentValue';
import { FormError, FormInput, useDiscardGuard, useSchemaForm } from '../../components/form';
import { ReadOnlyBanner } from '../../components/ReadOnlyBanner';
import { SeriesScopePicker } from '../../components/SeriesScopePicker';
import { TimezoneNote } from '../../components/TimezoneNote';
import { useAssignmentOptions } from '../../components/useAssignmentOptions';
import { useCurrentAgency } from '../../data/currentAgency';
import { getServerNow, useNowSelector } from '../../data/serverTime';
import {
  Banner,
  Button,
  NavigationBar,
  RowGroup,
  Screen,
  ScrollContent,
  SelectField,
  SwitchRow,
  Text,
} from '../../ui';
import { RecurrenceFields } from './RecurrenceFields';
import {
  buildFormValues,
  createShiftFormSchema,
  getFormInterval,
  getFormLocalInterval,
  type ShiftFormInput,
  type ShiftTemplate,
} from './shiftFormValues';
import { ShiftTimeFields, type ShiftFieldsProps } from './ShiftTimeFields';
import { useSaveShift } from './useSaveShift';

interface ShiftFormProps {
  title: string;
  /** The initial values. Only the first render reads it, and likewise `editedShift`. */
  template: ShiftTemplate;
  editedShift: Shift | undefined;
  sites: Site[];
  members: Membership[];
}

export function ShiftForm({ title, sites, members, ...initialProps }: ShiftFormProps) {
  const { timezone } = useCurrentAgency().agency;
  const [{ template, editedShift }] = useState(initialProps);
  const [seriesScope, setSeriesScope] = useState<SeriesScope>('single');
  const { form, submitForm, isSubmitting } = useSchemaForm({
    schema: useMemo(() => createShiftFormSchema(timezone, getServerNow), [timezone]),
    defaultValues: buildFormValues(template, timezone),
    onSubmit: useSaveShift(editedShift, seriesScope),
    fieldsByReason: {
      shift_overlap: 'assignmentValue',
      member_not_active: 'assignmentValue',
      site_archived: 'siteId',
    },
  });
  useDiscardGuard(form);
  const { errors, isSubmitted } = form.formState;
  const values = form.watch();

  const interval = getFormInterval(values, timezone);
  const occurrences =
    values.weekCount === null
      ? [interval]
      : listOccurrences({ ...values, ...getFormLocalInterval(values) }, timezone);
  const assignmentOptions = useAssignmentOptions({ ...interval, id: editedShift?.id }, members);
  const hasAssignee = parseAssignmentValue(values.assignmentValue).staffUserId !== null;
  const hasEndedOccurrence = useNowSelector((now) => occurrences.some(({ endAt }) => endAt <= now));
  const hasFieldError = isSubmitted && Object.keys(errors).some((name) => name !== 'root');
  const createLabel =
    occurrences.length > 1 ? `Create ${formatCount(occurrences.length, 'shift')}` : 'Create shift';

  const changeField: ShiftFieldsProps['onChange'] = (name, value) => {
    form.setValue<keyof ShiftFormInput>(name, value, { shouldDirty: true });
    // One field's error can depend on the others, so all of them are validated again.
    if (isSubmitted) {
      void form.trigger();
    }
  };
  const fieldsProps = { values, errors, onChange: changeField };

  return (
    <Screen
      header={<NavigationBar title={title} isModal />}
      footer={
        <>
          <FormError form={form} />
          {hasFieldError && (
            <Text variant="label" tone="danger" align="center">
              Not saved yet. Check the marked field above.
            </Text>
          )}
          <Button
            label={editedShift ? 'Save changes' : createLabel}
            isBusy={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScrollContent>
        <ReadOnlyBanner />
        {Boolean(editedShift?.seriesId) && (
          <SeriesScopePicker value={seriesScope} onChange={setSeriesScope} />
        )}
        <SelectField
          label="Site"
          placeholder="Choose a site"
          options={sites.map(({ id, name, address }) => ({
            value: id,
            label: name,
            description: address,
          }))}
          value={values.siteId}
          error={errors.siteId?.message}
          onChange={(siteId) => changeField('siteId', siteId)}
        />
        <ShiftTimeFields {...fieldsProps} />
        <TimezoneNote />
        <SelectField
          label="Staff member"
          options={assignmentOptions}
          value={values.assignmentValue}
          hint={
            assignmentOptions.find(({ value }) => value === values.assignmentValue)?.description
          }
          error={errors.assignmentValue?.message}
          onChange={(value) => changeField('assignmentValue', value)}
        />
        {hasAssignee && hasEndedOccurrence && (
          <Banner
            tone="info"
            icon={History}
            message="A shift that has already ended is saved as missed. Add its hours with an adjustment in Timesheets."
          />
        )}
        {!editedShift && <RecurrenceFields {...fieldsProps} occurrences={occurrences} />}
        <FormInput
          form={form}
          name="unpaidBreakMin"
          nextName="instructions"
          label="Unpaid break (minutes)"
          placeholder="None"
          hint="Taken off the hours at clock-out."
          inputMode="numeric"
        />
        <FormInput
          form={form}
          name="instructions"
          label="Instructions"
          placeholder="Optional"
          hint="The worker sees these. If you offer the shift, all staff do."
          multiline
        />
        <RowGroup>
          <SwitchRow
            title="Longer than 24 hours"
            subtitle="Ends a day later, up to 48 hours"
            isOn={values.isLongerThanDay}
            onChange={(isOn) => changeField('isLongerThanDay', isOn)}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
