import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { ErrorBanner } from '../../components/ui/ErrorBanner';
import { IconButton } from '../../components/ui/IconButton';
import { LoadingState } from '../../components/ui/LoadingState';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { SPACING } from '../../constants/theme';
import { commonStyles } from '../../styles/common';
import { CallerComposer } from './CallerComposer';
import { SimulationResult } from './SimulationResult';
import { Transcript } from './Transcript';
import { useCallSimulation } from './useCallSimulation';

export function CallSimulationScreen({ route }) {
  const { query, turns, isAwaitingReply, sendUtterance, restartCall } = useCallSimulation(
    route.params.script,
  );
  const simulation = query.data;
  const scrollViewRef = useRef(null);
  const scrollToEnd = () => scrollViewRef.current?.scrollToEnd();

  const footer = simulation?.outcome ? (
    <Button
      label="Call again"
      icon="call"
      variant="accent"
      onPress={restartCall}
      style={commonStyles.fill}
    />
  ) : (
    simulation && (
      <CallerComposer
        step={simulation.step}
        disabled={isAwaitingReply}
        isSending={query.isFetching}
        onSend={sendUtterance}
      />
    )
  );

  return (
    <Screen
      header={
        <StackHeader title="Test your agent">
          <IconButton icon="refresh" label="Start over" onPress={restartCall} />
        </StackHeader>
      }
      footer={footer}
    >
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={[commonStyles.screenContent, styles.content]}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={scrollToEnd}
        onLayout={scrollToEnd}
      >
        <Banner
          tone="primary"
          icon="flask-outline"
          title="You’re the homeowner."
          message="Answer as you would on the phone. Nothing is saved or booked."
        />
        <Transcript turns={turns} outgoingSpeaker="caller" />
        {query.isLoading && <LoadingState />}
        {query.isError && (
          <ErrorBanner
            message={
              query.error.status
                ? query.error.message
                : 'The agent didn’t answer. Check your signal.'
            }
            actionLabel="Retry"
            onAction={query.refetch}
          />
        )}
        {simulation?.outcome && <SimulationResult simulation={simulation} />}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.lg },
});
