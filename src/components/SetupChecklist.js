import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SPACING } from '../constants/theme';
import { useTeamOverview } from '../hooks/useTeamOverview';
import { listSetupSteps } from '../lib/setupSteps';
import { promptDismissed, selectIsPromptDismissed } from '../redux/preferencesSlice';
import { selectIsManager, selectTeam } from '../redux/sessionSlice';
import { commonStyles } from '../styles/common';
import { AppText } from './ui/AppText';
import { Badge } from './ui/Badge';
import { ListGroup } from './ui/ListGroup';
import { ListRow } from './ui/ListRow';
import { ProgressBar } from './ui/ProgressBar';
import { SectionHeader } from './ui/SectionHeader';

const PROMPT_NAME = 'setupChecklist';

/** Shown to a manager until it is hidden or every step has been completed. */
export function SetupChecklist() {
  const isManager = useSelector(selectIsManager);
  const isDismissed = useSelector((state) => selectIsPromptDismissed(state, PROMPT_NAME));
  return isManager && !isDismissed ? <SetupSteps /> : null;
}

function SetupSteps() {
  const dispatch = useDispatch();
  const team = useSelector(selectTeam);
  const overview = useTeamOverview();
  const steps = overview ? listSetupSteps(team, overview) : [];
  const completedCount = steps.filter((step) => step.isComplete).length;
  const isComplete = Boolean(overview) && completedCount === steps.length;

  useEffect(() => {
    if (isComplete) dispatch(promptDismissed(PROMPT_NAME));
  }, [dispatch, isComplete]);

  if (!overview || isComplete) return null;

  return (
    <>
      <SectionHeader
        title="Set up your team"
        actionLabel="Hide"
        onAction={() => dispatch(promptDismissed(PROMPT_NAME))}
      />
      <ListGroup>
        <View style={[commonStyles.row, styles.progress]}>
          <ProgressBar
            label="Setup progress"
            tone="success"
            progress={completedCount / steps.length}
            style={commonStyles.fill}
          />
          <AppText variant="secondaryStrong">{`${completedCount} of ${steps.length} done`}</AppText>
        </View>
        {steps.map((step) => (
          <SetupStepRow key={step.routeName} step={step} />
        ))}
      </ListGroup>
    </>
  );
}

function SetupStepRow({ step }) {
  const navigation = useNavigation();

  return (
    <ListRow
      icon={step.icon}
      tone={step.tone}
      title={step.title}
      subtitle={step.isComplete ? undefined : step.description}
      trailing={step.isComplete && <Badge icon="checkmark" label="Done" tone="success" />}
      onPress={() => navigation.navigate(step.routeName)}
    />
  );
}

const styles = StyleSheet.create({
  progress: { paddingVertical: SPACING.lg },
});
