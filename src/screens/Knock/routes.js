import { KnockCaptureScreen } from './KnockCaptureScreen';
import { KnockLogScreen } from './KnockLogScreen';

export const knockRoutes = [
  { name: 'KnockCapture', component: KnockCaptureScreen, isModal: true },
  { name: 'KnockLog', component: KnockLogScreen },
];
