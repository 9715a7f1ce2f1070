import { CommissionStatementScreen } from './CommissionStatementScreen';
import { DashboardScreen } from './DashboardScreen';

export const dashboardRoutes = [
  { name: 'Dashboard', component: DashboardScreen },
  { name: 'CommissionStatement', component: CommissionStatementScreen },
];
