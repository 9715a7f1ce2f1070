import { TeamScreen } from './TeamScreen';
import { TeamSettingsScreen } from './TeamSettingsScreen';

export const teamRoutes = [
  { name: 'Team', component: TeamScreen, isManagerOnly: true },
  { name: 'TeamSettings', component: TeamSettingsScreen, isManagerOnly: true },
];
