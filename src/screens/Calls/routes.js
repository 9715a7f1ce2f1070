import { CallAgentSetupScreen } from './CallAgentSetupScreen';
import { CallDetailScreen } from './CallDetailScreen';
import { CallLogScreen } from './CallLogScreen';
import { CallSimulationScreen } from './CallSimulationScreen';

export const callsRoutes = [
  { name: 'CallAgentSetup', component: CallAgentSetupScreen, isManagerOnly: true },
  { name: 'CallSimulation', component: CallSimulationScreen, isManagerOnly: true },
  { name: 'CallLog', component: CallLogScreen, isManagerOnly: true },
  { name: 'CallDetail', component: CallDetailScreen },
];
