import { LeadDetailScreen } from './LeadDetailScreen';
import { LeadFormScreen } from './LeadFormScreen';

export const leadRoutes = [
  { name: 'LeadDetail', component: LeadDetailScreen },
  { name: 'LeadForm', component: LeadFormScreen, isModal: true },
];
