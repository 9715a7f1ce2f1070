import { SequenceDetailScreen } from './SequenceDetailScreen';
import { SequenceEditorScreen } from './SequenceEditorScreen';
import { SequencesScreen } from './SequencesScreen';

export const sequencesRoutes = [
  { name: 'Sequences', component: SequencesScreen },
  { name: 'SequenceDetail', component: SequenceDetailScreen },
  { name: 'SequenceEditor', component: SequenceEditorScreen, isManagerOnly: true },
];
