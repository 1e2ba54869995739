import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import UserPlus from 'lucide-react-native/icons/user-plus';

import { PlanBadge } from '../../components/PlanBadge';
import { PlanWarningBanner } from '../../components/PlanWarningBanner';
import { useCurrentAgency } from '../../data/currentAgency';
import { Button, Card, ProgressBar, Row, Screen, ScrollContent, Text, TitleBar } from '../../ui';
import { SetupStepCard } from './SetupStepCard';
import type { SetupProgress } from './useSetupProgress';

const STEPS = [
  {
    name: 'site',
    title: 'Add a site',
    hint: 'A place where your staff clock in.',
    icon: MapPinPlus,
    routeName: 'SiteForm',
  },
  {
    name: 'shift',
    title: 'Create a shift',
    hint: 'You can choose who works it later.',
    icon: CalendarPlus,
    routeName: 'ShiftForm',
  },
  {
    name: 'staff',
    title: 'Invite staff',
    hint: 'One by one, or paste a whole list.',
    icon: UserPlus,
    routeName: 'InviteMember',
  },
] as const;

interface SetupChecklistProps {
  progress: SetupProgress;
  onSkip: () => void;
}

export function SetupChecklist({ progress, onSkip }: SetupChecklistProps) {
  const navigation = useNavigation();
  const { agency } = useCurrentAgency();
  const remainingSteps = STEPS.filter(({ name }) => progress[name] === null);
  const completedCount = STEPS.length - remainingSteps.length;

  return (
    <Screen header={<TitleBar title="Let’s get you set up" caption={agency.name} />}>
      <ScrollContent>
        <PlanWarningBanner />
        <Card gap="md">
          <Row gap="sm" justify="space-between" canWrap>
            <Text variant="bodyStrong">
              {completedCount} of {STEPS.length} done
            </Text>
            <PlanBadge />
          </Row>
          <ProgressBar label="Setup progress" fraction={completedCount / STEPS.length} />
        </Card>
        {STEPS.map(({ name, routeName, ...content }) => (
          <SetupStepCard
            key={name}
            {...content}
            recordDescription={progress[name]}
            isNext={name === remainingSteps[0]?.name}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
        <Button label="Skip for now" variant="link" onPress={onSkip} />
      </ScrollContent>
    </Screen>
  );
}
