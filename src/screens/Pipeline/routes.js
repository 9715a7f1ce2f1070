import { PipelineScreen } from './PipelineScreen';

export const pipelineRoutes = [{ name: 'Pipeline', component: PipelineScreen }];
