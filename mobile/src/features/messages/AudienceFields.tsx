import {
  canReceiveMessages,
  type Announcement,
  type Membership,
  type Site,
} from '@dutymark/domain';
import Building2 from 'lucide-react-native/icons/building-2';
import User from 'lucide-react-native/icons/user';
import { useController, type Control } from 'react-hook-form';

import { useCurrentAgency } from '../../data/currentAgency';
import { Avatar, Field, IconTile, SegmentedPicker, SelectField } from '../../ui';
import { RecipientSummary, SiteRecipientSummary } from './RecipientSummary';

/** Holds the fields of every audience, so a selection survives a change of audience. */
export interface AnnouncementFormValues {
  audience: Announcement['audience'];
  toUserId: string;
  siteId: string;
  body: string;
}

interface AudienceFieldsProps {
  control: Control<AnnouncementFormValues, unknown, Announcement>;
  members: Membership[];
  sites: Site[];
}

const AUDIENCE_OPTIONS = [
  { value: 'member', label: 'One person' },
  { value: 'site', label: 'A site today' },
  { value: 'all_staff', label: 'All staff' },
] as const;

function MemberField({ control, members }: Omit<AudienceFieldsProps, 'sites'>) {
  const sender = useCurrentAgency().member;
  const { field, fieldState } = useController({ control, name: 'toUserId' });
  const options = members
    .filter(({ userId }) => userId !== sender.userId)
    .map(({ userId, name, email }) => ({
      value: userId,
      label: name,
      description: email,
      leading: <Avatar name={name} />,
    }));
  return (
    <SelectField
      label="Person"
      placeholder="Choose a person"
      hint="People appear here once they accept their invite."
      icon={User}
      options={options}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}

function SiteField({ control, members, sites }: AudienceFieldsProps) {
  const { field, fieldState } = useController({ control, name: 'siteId' });
  const options = sites
    .filter(({ archived }) => !archived)
    .map(({ id, name, address }) => ({
      value: id,
      label: name,
      description: address,
      leading: <IconTile icon={Building2} />,
    }));
  return (
    <>
      <SelectField
        label="Site"
        placeholder="Choose a site"
        hint="Everyone with a shift there today."
        icon={Building2}
        options={options}
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      {field.value !== '' && <SiteRecipientSummary siteId={field.value} members={members} />}
    </>
  );
}

export function AudienceFields({ control, members, sites }: AudienceFieldsProps) {
  const { field } = useController({ control, name: 'audience' });
  const activeMembers = members.filter(canReceiveMessages);
  return (
    <>
      <Field label="Send to">
        <SegmentedPicker
          label="Send to"
          options={AUDIENCE_OPTIONS}
          value={field.value}
          onChange={field.onChange}
        />
      </Field>
      {field.value === 'member' && <MemberField control={control} members={activeMembers} />}
      {field.value === 'site' && (
        <SiteField control={control} members={activeMembers} sites={sites} />
      )}
      {field.value === 'all_staff' && (
        <RecipientSummary
          recipients={activeMembers.filter(({ role }) => role === 'staff')}
          emptyMessage="No staff have accepted an invite yet."
        />
      )}
    </>
  );
}
