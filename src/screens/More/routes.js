import { MoreScreen } from './MoreScreen';

export const moreRoutes = [{ name: 'More', component: MoreScreen }];
