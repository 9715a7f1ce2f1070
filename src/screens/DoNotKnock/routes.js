import { DoNotKnockScreen } from './DoNotKnockScreen';

export const doNotKnockRoutes = [{ name: 'DoNotKnock', component: DoNotKnockScreen }];
