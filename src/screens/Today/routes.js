import { TodayScreen } from './TodayScreen';

export const todayRoutes = [{ name: 'Today', component: TodayScreen }];
